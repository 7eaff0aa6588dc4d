import type { Passport, PassportShare } from '@marram/core';
import type { AppContext } from '../context';
import {
  ensureShareToken,
  findPassport,
  findSharedProfile,
  listPlayedCourses,
} from '../db/passport';
import { UnauthenticatedError } from '../errors';
import type { Settings } from '../settings';
import { renderPassportPage } from './passportPage';
import { generateToken } from './tokens';

function getShareUrl(settings: Settings, token: string): string {
  return `${settings.PUBLIC_URL}/passports/${token}`;
}

export async function getPassport({ db, settings }: AppContext, userId: string): Promise<Passport> {
  const row = await findPassport(db, userId);
  if (!row) throw new UnauthenticatedError();
  const { shareToken, ...passport } = row;
  return { ...passport, shareUrl: shareToken && getShareUrl(settings, shareToken) };
}

/** Resolves to the same link until it is revoked. */
export async function sharePassport(
  { db, settings }: AppContext,
  userId: string,
): Promise<PassportShare> {
  const row = await ensureShareToken(db, userId, generateToken());
  if (!row) throw new UnauthenticatedError();
  return { token: row.token, url: getShareUrl(settings, row.token) };
}

/** The HTML of the public page, or null for an unknown or revoked token. */
export async function findPassportPage({ db, settings }: AppContext, token: string) {
  const profile = await findSharedProfile(db, token);
  if (!profile) return null;
  const courses = await listPlayedCourses(db, profile.id);
  return renderPassportPage(profile, courses, getShareUrl(settings, token));
}
