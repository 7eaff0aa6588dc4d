import { createNote, type Listing, type Note, type SourceData, SOURCES } from '../model';
import { repairCapitalization, repairPunctuation, cleanName } from '../names/spelling';
import { splitCourseList } from '../names/split';
import { validateCard } from './cards';
import { getStreetAddress, normalizeUrl } from './contacts';
import { removeCopies } from './copies';
import type { Gazetteer } from './gazetteer';
import { attachHoles, attachShapes } from './geometry';
import { correctPositions } from './positions';
import { joinReleases } from './releases';
import { findExclusionReason, removeDescriptiveSuffix } from './venues';

/** By source. An editor's latest row comes first; other rows sort by key, whenever they came. */
function compareByPrecedence(a: Listing, b: Listing): number {
  if (a.source !== b.source) return SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source);
  if (a.source === 'editor') return 0;
  return a.key < b.key ? -1 : 1;
}

/** "Belleisle & Seafield Golf Courses" becomes a listing for each course. */
function expandCourseList(listing: Listing): Listing[] {
  const courseNames = listing.card.pars.length === 0 ? splitCourseList(listing.name) : [];
  const [name] = courseNames;
  if (!name) return [listing];
  return courseNames.map((courseName) => ({
    ...listing,
    key: `${listing.key}:${courseName}`,
    name,
    courseName: `${courseName} Golf Course`,
  }));
}

function cleanOpenData(listing: Listing, notes: Note[]): Listing[] {
  const { source, details } = listing;
  const name =
    source === 'opengolfapi' ? repairCapitalization(repairPunctuation(listing.name)) : listing.name;
  const cleaned = {
    ...listing,
    name: removeDescriptiveSuffix(cleanName(name)),
    details: {
      ...details,
      address: getStreetAddress(details.address),
      website: normalizeUrl(details.website),
    },
  };
  const exclusionReason = findExclusionReason(cleaned);
  if (!exclusionReason) return expandCourseList(cleaned);
  notes.push(createNote(`Row set aside: ${exclusionReason}`, listing));
  return [];
}

/** The valid listings, in order of precedence. An editor's text is kept as typed. */
export function normalizeListings(data: SourceData, gazetteer: Gazetteer, notes: Note[]) {
  const joined = joinReleases(data.listing).sort(compareByPrecedence);
  const cleaned = attachShapes(attachHoles(joined, data.hole, notes), data.shape)
    .flatMap((listing) => (listing.source === 'editor' ? listing : cleanOpenData(listing, notes)))
    .map((listing) => ({ ...listing, card: validateCard(listing, notes) }));
  return removeCopies(correctPositions(cleaned, gazetteer, notes), notes);
}
