import type { Queryable } from '@marram/backend/db/database';
import type { CourseShape, Position } from '@marram/core';
import { Router } from 'express';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { SHOWCASE } from '../sampleWorld/showcase';
import { drawHolePicture } from './holePicture';

const PICTURED_HOLE_NUMBERS = [1, 3, 4, 7];

/** Serves pictures of the showcase clubs, drawn from their hole shapes. */
export function createPictureRouter(db: Queryable): Router {
  return Router().get('/pictures/:courseId/:holeNumber.jpg', async ({ params }, response) => {
    const { tee, green, shapes } = await db.queryRow<{
      tee: Position;
      green: Position;
      shapes: CourseShape[];
    }>(sql`
      SELECT line -> 0 AS tee, line -> -1 AS green, shapes
      FROM holes JOIN course_shapes USING (course_id)
      WHERE course_id = ${params.courseId} AND number = ${params.holeNumber}`);
    const jpeg = await sharp(Buffer.from(drawHolePicture(tee, green, shapes)))
      .jpeg({ quality: 88 })
      .toBuffer();
    response.type('jpeg').set('Cache-Control', 'max-age=3600').send(jpeg);
  });
}

/** Runs at each start, because the URLs contain the stand-in server's port. */
export async function linkShowcasePictures(db: Queryable, standInUrl: string): Promise<void> {
  for (const club of SHOWCASE) {
    const photoUrls = club.courses
      .slice(0, 1)
      .flatMap(({ id }) =>
        PICTURED_HOLE_NUMBERS.map((number) => `${standInUrl}/pictures/${id}/${number}.jpg`),
      );
    await db.execute(sql`UPDATE clubs SET photo_urls = ${photoUrls} WHERE id = ${club.id}`);
  }
}
