import type { CorrectionInput, ReportInput } from '@marram/core';
import { api } from '../../lib/api';

export const { useReportContentMutation, useSuggestCorrectionMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    reportContent: build.mutation<null, { contentPath: string; report: ReportInput }>({
      query: ({ contentPath, report }) => ({
        url: `${contentPath}/reports`,
        method: 'POST',
        body: report,
      }),
    }),
    suggestCorrection: build.mutation<null, CorrectionInput>({
      query: (body) => ({ url: '/corrections', method: 'POST', body }),
    }),
  }),
});
