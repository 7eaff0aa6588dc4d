import {
  formatCourseTitle,
  formatHandicapIndex,
  formatLocality,
  type PlayedCourse,
} from '@marram/core';
import escapeHtml from 'escape-html';
import type { SharedProfile } from '../db/passport';

const STYLESHEET = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { background: #050605; color: #eeeadd; font: 15px/1.4 Inter, system-ui, sans-serif; }
  main { max-width: 480px; margin: auto; padding: 40px 20px; overflow-wrap: anywhere; }
  header { display: grid; gap: 14px; justify-items: center; text-align: center; }
  h1, dd, .portrait { font-family: Fraunces, Georgia, serif; font-weight: 600; }
  h1 { font-size: 30px; line-height: 1.2; }
  h2, .brand { font-size: 11px; font-weight: 700; letter-spacing: 1.4px; text-transform: uppercase; }
  h2, dt, small, .note { color: #a6a294; }
  h2::before { content: '◆'; margin-right: 8px; color: #d6ad4a; }
  .brand { color: #d6ad4a; }
  .portrait { width: 96px; height: 96px; border: 1px solid #d6ad4a; border-radius: 50%;
    background: #171a16; color: #d6ad4a; font-size: 40px; line-height: 94px; object-fit: cover; }
  dl { display: flex; gap: 8px; margin: 28px 0; }
  dl div { flex: 1; display: flex; flex-direction: column-reverse; justify-content: center;
    padding: 14px 6px; border: 1px solid #292c24; border-radius: 8px; background: #171a16;
    text-align: center; }
  dd { color: #d6ad4a; font-size: 26px; }
  dt, small { display: block; font-size: 12px; }
  li { padding: 12px 0; border-bottom: 1px solid #292c24; list-style: none; }`;

function renderDocument(title: string, previewTags: Record<string, string | null>, body: string) {
  const metaTags = Object.entries(previewTags).flatMap(([property, content]) =>
    content === null ? [] : `<meta property="${property}" content="${escapeHtml(content)}">`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="twitter:card" content="summary">
<title>${escapeHtml(title)}</title>
${metaTags.join('\n')}
<style>${STYLESHEET}</style>
</head>
<body><main>${body}</main></body>
</html>`;
}

function renderPortrait({ displayName, photoUrl }: SharedProfile): string {
  if (photoUrl) return `<img class="portrait" src="${escapeHtml(photoUrl)}" alt="">`;
  const [initial = ''] = displayName.toUpperCase();
  return `<div class="portrait" aria-hidden="true">${escapeHtml(initial)}</div>`;
}

/** Sorted by name, because the order of play is private. */
function renderCourses(courses: PlayedCourse[]): string {
  if (courses.length === 0) return '';
  const items = courses
    .map((course) => ({ title: formatCourseTitle(course), locality: formatLocality(course) }))
    .sort((a, b) => a.title.localeCompare(b.title))
    .map(
      ({ title, locality }) =>
        `<li><strong>${escapeHtml(title)}</strong><small>${escapeHtml(locality)}</small></li>`,
    );
  return `<h2>Courses played</h2><ul>${items.join('')}</ul>`;
}

export function renderPassportPage(profile: SharedProfile, courses: PlayedCourse[], url: string) {
  const { displayName, photoUrl, handicapIndex, badgeCount } = profile;
  const figures = [
    handicapIndex === null
      ? { value: '–', caption: 'no index yet' }
      : { value: formatHandicapIndex(handicapIndex), caption: 'unofficial index' },
    { value: courses.length, caption: courses.length === 1 ? 'course' : 'courses' },
    { value: badgeCount, caption: badgeCount === 1 ? 'badge' : 'badges' },
  ];
  const knownFigures = handicapIndex === null ? figures.slice(1) : figures;
  const title = `${displayName}’s golf passport`;
  const previewTags = {
    'og:site_name': 'Marram',
    'og:type': 'profile',
    'og:title': title,
    'og:description': knownFigures.map(({ value, caption }) => `${value} ${caption}`).join(' · '),
    'og:url': url,
    'og:image': photoUrl,
  };
  const tiles = figures.map(
    ({ value, caption }) => `<div><dt>${caption}</dt><dd>${value}</dd></div>`,
  );
  return renderDocument(
    title,
    previewTags,
    `<header>
      <p class="brand">Marram golf passport</p>
      ${renderPortrait(profile)}
      <h1>${escapeHtml(displayName)}</h1>
    </header>
    <dl>${tiles.join('')}</dl>
    ${renderCourses(courses)}`,
  );
}

export function renderMissingPassportPage(): string {
  return renderDocument(
    'Passport not shared',
    {},
    `<header>
      <p class="brand">Marram golf passport</p>
      <h1>This passport isn’t shared</h1>
      <p class="note">The link is wrong, or the golfer has turned it off.</p>
    </header>`,
  );
}
