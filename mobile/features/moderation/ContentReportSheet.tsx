import { useReportContentMutation } from './moderationApi';
import { ReportSheet } from './ReportSheet';

interface ContentReportSheetProps {
  title: string;
  contentPath: `/reviews/${string}` | `/photos/${string}`;
  onClose: () => void;
}

export function ContentReportSheet({ contentPath, ...props }: ContentReportSheetProps) {
  const [reportContent] = useReportContentMutation();
  return (
    <ReportSheet
      onSubmit={(report) => reportContent({ contentPath, report }).unwrap()}
      {...props}
    />
  );
}
