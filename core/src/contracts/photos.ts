import { z } from 'zod';

export const MAX_SUBJECT_PHOTOS = 40;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const PHOTO_TOO_LARGE = 'A photo can be at most 20 MB.';

/** Any interior that is not a kitchen, bathroom or bedroom counts as a living area. */
export const Room = z.enum(['kitchen', 'bathroom', 'living', 'exterior', 'bedroom']);
export type Room = z.infer<typeof Room>;

/** Why a photo says nothing about a home's condition. */
export const UnusableReason = z.enum([
  'floorPlan',
  'map',
  'logo',
  'drawing',
  'notTheHome',
  'repeat',
  'unreadable',
]);
export type UnusableReason = z.infer<typeof UnusableReason>;

/** The appraisers' scale: C1 is new, C6 is severely damaged. */
export const Grade = z.enum(['C1', 'C2', 'C3', 'C4', 'C5', 'C6']);
export type Grade = z.infer<typeof Grade>;

const Score = z.number().min(0).max(10);

/** What the model saw in one photo. It has either a room and a condition, or the reason why it has neither. */
export const GradedPhoto = z.object({
  url: z.string(),
  room: Room.nullable(),
  condition: Score.nullable(),
  unusable: UnusableReason.nullable(),
  /** A fault of the photography, which is kept out of the score. */
  dark: z.boolean(),
});
export type GradedPhoto = z.infer<typeof GradedPhoto>;

export const HomeCondition = z.object({
  score: Score,
  grade: Grade,
  confidence: z.enum(['low', 'medium', 'high']),
  /** The kinds of room seen, heaviest first. Their weights add up to 1. */
  rooms: z.array(z.object({ room: Room, score: Score, photos: z.int(), weight: z.number() })),
  /** URLs of the photos that moved the score most, strongest first. */
  raisedBy: z.array(z.string()),
  loweredBy: z.array(z.string()),
  /** URLs of photos that show C6 damage, whatever the average. */
  severeDamage: z.array(z.string()),
});
export type HomeCondition = z.infer<typeof HomeCondition>;

/** `GET /listings/:key/condition`: the evidence behind a listing's `conditionScore`. */
export const ListingCondition = z.object({
  /** `unavailable`: there is no photo model, or the photos could not be fetched. `invented`: the demo's made-up score. */
  status: z.enum(['scored', 'pending', 'noPhotos', 'unavailable', 'invented']),
  score: Score.nullable(),
  /** Null unless the status is `scored` and a photo was usable. */
  condition: HomeCondition.nullable(),
  photos: z.array(GradedPhoto),
});
export type ListingCondition = z.infer<typeof ListingCondition>;

/** One home of one conversation. `subjectKey` is any text that stays the same while the home does. */
export const SubjectParams = z.object({ id: z.uuid(), subjectKey: z.string().min(1).max(100) });

export const SubjectPhoto = GradedPhoto.extend({ id: z.uuid() });
export type SubjectPhoto = z.infer<typeof SubjectPhoto>;

/** The agent's own photos of a subject. A photo with no room and no reason has not been graded yet. */
export const SubjectPhotos = z.object({
  condition: HomeCondition.nullable(),
  photos: z.array(SubjectPhoto),
  /** False while the server has no photo model. */
  canGrade: z.boolean(),
});
export type SubjectPhotos = z.infer<typeof SubjectPhotos>;
