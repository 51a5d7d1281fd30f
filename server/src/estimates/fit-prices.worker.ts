import type { Listing } from '@mls/core/contracts';
import { fitPriceModel, type RecordedSale } from '@mls/core/estimate';
import { packModel } from './packing';

type SaleRow = Omit<RecordedSale, 'homeKey'> & Pick<Listing, 'parcelNumber' | 'address'>;

const homeKey = ({ parcelNumber, address, zip, listingKey }: SaleRow) =>
  parcelNumber || address ? [parcelNumber, address, zip].join('|') : listingKey;

export default function fitPrices(pages: string[]): Uint8Array | null {
  const rows = pages.flatMap((page) => JSON.parse(page) as SaleRow[]);
  const model = fitPriceModel(rows.map((row) => Object.assign(row, { homeKey: homeKey(row) })));
  return model && packModel(model);
}
