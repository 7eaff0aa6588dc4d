export { ContentReportSheet } from './ContentReportSheet';
export { CorrectionSheet } from './CorrectionSheet';
export { ReportSheet } from './ReportSheet';
