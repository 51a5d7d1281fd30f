import { AdjustmentInput, type CompSetPatch, MlsNumber, RecommendedPrice } from '@mls/core/contracts';
import { formatNumber } from '@mls/core/format';
import { useState } from 'react';
import { z } from 'zod';
import { Dialog, FormField, Tabs } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { numberText } from './numberText';

export interface EditDialogProps {
  save: (patch: CompSetPatch) => Promise<void>;
  onClose: () => void;
}

const SaleForm = z.object({ addSale: MlsNumber });

export function AddSaleDialog({ save, onClose }: EditDialogProps) {
  const form = useSchemaForm(SaleForm, { addSale: '' }, (patch) => save(patch).then(onClose));
  return (
    <Dialog
      title="Add a sale"
      text="Any closed sale can join the comps. It is scored like the others."
      action={{ label: 'Add', busy: form.busy, onPress: form.submit }}
      error={form.error}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="addSale"
        label="MLS number"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}

const PriceForm = z.object({ recommendedPrice: numberText.pipe(RecommendedPrice.nullable()) });

export function PriceDialog({ price, save, onClose }: EditDialogProps & { price: number | null }) {
  const typed = { recommendedPrice: price === null ? '' : formatNumber(price) };
  const form = useSchemaForm(PriceForm, typed, (patch) => save(patch).then(onClose));
  return (
    <Dialog
      title="Your recommended price"
      action={{ label: 'Save', busy: form.busy, onPress: form.submit }}
      error={form.error}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="recommendedPrice"
        label="Price in dollars"
        hint="The report shows it as yours. Leave it blank for none."
        autoFocus
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}

const AdjustmentForm = z.object({
  amount: numberText.transform((amount) => amount ?? 0).pipe(AdjustmentInput.shape.amount),
  note: AdjustmentInput.shape.note,
});

/** A phone's number pad has no minus key. */
const SIGNS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Subtract' },
];

export function AdjustmentDialog({ save, onClose }: EditDialogProps) {
  const [sign, setSign] = useState(1);
  const form = useSchemaForm(AdjustmentForm, { amount: '', note: '' }, ({ amount, note }) =>
    save({ addAdjustment: { amount: sign * amount, note } }).then(onClose),
  );
  return (
    <Dialog
      title="Adjust the estimate"
      action={{ label: 'Save', busy: form.busy, onPress: form.submit }}
      error={form.error}
      onClose={onClose}
    >
      <Tabs label="Direction" options={SIGNS} value={sign} onChange={setSign} />
      <FormField form={form} name="amount" label="Amount in dollars" autoFocus inputMode="numeric" />
      <FormField
        form={form}
        name="note"
        label="What it is for"
        hint="Your client may see this in the report."
        placeholder="New roof"
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}
