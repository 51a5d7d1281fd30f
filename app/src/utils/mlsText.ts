import type { MlsChoice, MlsInfo } from '@mls/core/contracts';
import { formatDay } from '@mls/core/format';

export const INVENTED_NOTE = 'Invented demo data';

/** MLS data as of Dec 15, 2026 */
export const dataDateText = ({
  invented,
  dataDate,
}: Pick<MlsChoice, 'invented'> & Pick<MlsInfo, 'dataDate'>) =>
  `${invented ? INVENTED_NOTE : 'MLS data'} as of ${formatDay(dataDate)}`;
