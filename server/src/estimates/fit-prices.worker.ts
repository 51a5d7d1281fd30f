import { fitPriceModel, type RecordedSale } from '@mls/core/estimate';
import { packModel } from './packing';

export default function fitPrices(pages: string[]): Uint8Array | null {
  const model = fitPriceModel(pages.flatMap((page) => JSON.parse(page) as RecordedSale[]));
  return model && packModel(model);
}
