import { open } from 'node:fs/promises';
import { z } from 'zod';

const LENGTH_BYTES = 8;

const Entry = z.object({
  dtype: z.literal('F32'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

/** Where a float32 tensor lies in its file. */
export interface TensorPlace {
  shape: number[];
  offset: number;
}

/** A safetensors file is the length of a JSON header, that header, and then the tensors' bytes. */
export async function readTensorPlaces(path: string): Promise<Map<string, TensorPlace>> {
  const file = await open(path);
  try {
    const length = Number((await file.read(Buffer.alloc(LENGTH_BYTES))).buffer.readBigUInt64LE());
    const { buffer } = await file.read(Buffer.alloc(length));
    const { __metadata__, ...entries } = z
      .record(z.string(), z.unknown())
      .parse(JSON.parse(buffer.toString()));
    return new Map(
      Object.entries(entries).map(([name, entry]) => {
        const { shape, data_offsets } = Entry.parse(entry);
        return [name, { shape, offset: LENGTH_BYTES + length + data_offsets[0] }];
      }),
    );
  } finally {
    await file.close();
  }
}
