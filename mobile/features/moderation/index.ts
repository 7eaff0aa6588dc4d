export { CorrectionSheet } from './CorrectionSheet';
export { ReportSheet } from './ReportSheet';
