import type { CompSet, ReportOptions } from '@mls/core/contracts';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { cachedAs } from '@/utils/cache';
import type { ReportFields } from '@/utils/reportForm';

interface Report {
  options?: ReportOptions;
  /** The form as it was left, applied or not. */
  draft?: ReportFields;
}

type Home = Pick<CompSet, 'conversationId' | 'subjectKey'>;

interface ReportState {
  /** By conversation and then by home, so that the entries outlast a change to the comps. */
  reports: Record<string, Record<string, Report | undefined> | undefined>;
  save: (home: Home, changes: Report) => void;
  forget: (conversationId: string) => void;
}

export const reportFor =
  ({ conversationId, subjectKey }: Home) =>
  (state: ReportState) =>
    state.reports[conversationId]?.[subjectKey];

export const useReportStore = create<ReportState>()(
  persist((set, get) => {
    const put = (id: string, homes?: Record<string, Report | undefined>) =>
      set({ reports: { ...get().reports, [id]: homes } });
    return {
      reports: {},
      save: (home, changes) =>
        put(home.conversationId, {
          ...get().reports[home.conversationId],
          [home.subjectKey]: { ...reportFor(home)(get()), ...changes },
        }),
      forget: (conversationId) => put(conversationId),
    };
  }, cachedAs<ReportState>('reports')),
);
