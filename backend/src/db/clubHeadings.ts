import sql from 'sql-template-tag';

/** The fields of a ClubHeading, from the table clubs. */
export const CLUB_HEADING_COLUMNS = sql`
  clubs.id, clubs.name, clubs.access_type AS "accessType", clubs.lat, clubs.lng,
  clubs.town, clubs.region, clubs.region_code AS "regionCode", clubs.country,
  json_build_object('average', clubs.rating_average, 'count', clubs.rating_count) AS rating`;
