import { ROOM_WEIGHTS } from '@mls/core/condition';
import { Room } from '@mls/core/contracts';
import { Matrix } from 'ml-matrix';
import { dot, type Head, type PictureKind } from '../../src/photos/model/head';
import type { Embedding, Home, Photo } from './examples';
import { fitLogistic, fitRidge, meanEmbedding } from './regression';

/** Homes at or under this score are the examples of damage. */
const DAMAGED_AT = 3;
/** A label is the whole home's, so a single photo is held to it only loosely. */
const PHOTO_WEIGHT = 0.025;

/** `size` shrinks all weights. `drift` shrinks those that respond to darkening, shrinking and recompression. */
const PENALTIES = {
  rooms: { size: 0.2, drift: 0.5 },
  damage: { size: 0.005, drift: 0.005 },
  ifDamaged: { size: 0.2, drift: 0.1 },
  ifSound: { size: 0.01, drift: 0.9 },
};

/** The share of labeled photos that a kind without labeled examples may wrongly claim. */
const FALSE_CLAIMS = { room: 0.007, unusable: 0 };

export interface Description {
  kind: PictureKind;
  weights: Embedding;
}

/** How the embeddings move when only the photography changes. */
function driftOf(photos: Photo[]) {
  const moves = new Matrix(
    photos.flatMap(({ embedding, degraded }) =>
      degraded.map((worse) => Matrix.sub([worse], [embedding]).to1DArray()),
    ),
  );
  return moves.gram().mul(photos.length / moves.rows);
}

/** Handicaps each kind that has no labeled examples, until it claims few of the labeled photos. */
function calibrateKinds(descriptions: Description[], photos: Photo[], labeled: PictureKind[]): Head['kinds'] {
  const bestMatch = ({ embedding }: Photo, kinds: PictureKind[]) =>
    Math.max(
      ...descriptions
        .filter(({ kind }) => kinds.includes(kind))
        .map(({ weights }) => dot(weights, embedding)),
    );

  const handicapOf = (kind: PictureKind) => {
    const leads = photos
      .map((photo) => bestMatch(photo, [kind]) - bestMatch(photo, labeled))
      .sort((a, b) => b - a);
    const allowed = FALSE_CLAIMS[Room.safeParse(kind).success ? 'room' : 'unusable'];
    return Math.max(leads[Math.round(allowed * photos.length)] ?? 0, 0);
  };
  const kinds = new Set(descriptions.map(({ kind }) => kind));
  const handicaps = new Map([...kinds].map((kind) => [kind, handicapOf(kind)]));
  return descriptions.map((description) => ({
    ...description,
    bias: -(handicaps.get(description.kind) ?? 0),
  }));
}

const photoExamples = (homes: Home[], weight: number) =>
  homes.flatMap(({ condition, photos }) =>
    photos.map(({ embedding }) => ({ embedding, target: condition, weight })),
  );

/** A linear score of this blend of a home's photos is the room-weighted mean of their scores. */
function homeExample({ condition, photos }: Home) {
  const blend = photos.map(({ room, embedding }) => ({
    embedding,
    weight: ROOM_WEIGHTS[room ?? 'living'] / photos.filter((other) => other.room === room).length,
  }));
  return { embedding: meanEmbedding(blend), target: condition, weight: 1 };
}

export function fitHead(homes: Home[], descriptions: Description[]): Head {
  const photos = homes.flatMap((home) => home.photos);
  const named = photos.filter(({ room }) => room !== null);
  const labeledRooms = Room.options.filter((room) => named.some((photo) => photo.room === room));
  const damaged = homes.filter(({ condition }) => condition <= DAMAGED_AT);
  const sound = homes.filter(({ condition }) => condition > DAMAGED_AT);
  if (damaged.length === 0 || sound.length === 0)
    throw new Error(`The labels must include homes both above and under ${DAMAGED_AT}.`);

  const drift = driftOf(photos);
  const penalty = (part: keyof typeof PENALTIES) =>
    Matrix.eye(drift.rows).mul(PENALTIES[part].size).add(Matrix.mul(drift, PENALTIES[part].drift));
  const asClass = (members: Home[], target: number) =>
    photoExamples(members, homes.length / 2 / members.length).map((example) => ({ ...example, target }));

  return {
    kinds: calibrateKinds(descriptions, named, labeledRooms),
    rooms: labeledRooms.map((kind) => {
      // Most photos of damage are of exteriors, and would teach that a ruined kitchen is one.
      const examples = sound
        .flatMap((home) => home.photos)
        .filter(({ room }) => room !== null)
        .map(({ embedding, room }) => ({
          embedding,
          target: Number(room === kind),
          weight: 1,
        }));
      return { kind, ...fitRidge(examples, penalty('rooms')) };
    }),
    damage: fitLogistic([...asClass(damaged, 1), ...asClass(sound, 0)], penalty('damage')),
    ifDamaged: fitRidge(photoExamples(damaged, 1), penalty('ifDamaged')),
    ifSound: fitRidge([...sound.map(homeExample), ...photoExamples(sound, PHOTO_WEIGHT)], penalty('ifSound')),
  };
}
