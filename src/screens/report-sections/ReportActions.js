import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { useFileSharing } from '../../state/useFileSharing.js';
import { buildReportCsv } from '../../transfer/csvWriter.js';
import { buildReportDocument } from '../../transfer/htmlWriter.js';

/** Exports `table` as it is sorted on screen, or prints the whole `report`. */
export function ReportActions({ report, table, sort }) {
  const navigation = useNavigation();
  const csvSharing = useFileSharing();
  const pdfSharing = useFileSharing();
  return (
    <>
      <Row wraps>
        <Button
          variant="outline"
          icon="export-variant"
          label="Export"
          feature="export"
          isBusy={csvSharing.isBusy}
          onPress={() => csvSharing.exportFile(() => buildReportCsv(report, table, sort))}
          style={layoutStyles.grow}
        />
        <Button
          variant="outline"
          icon="printer"
          label="Print"
          feature="export"
          isBusy={pdfSharing.isBusy}
          onPress={() => pdfSharing.exportPdf(() => buildReportDocument(report, table, sort))}
          style={layoutStyles.grow}
        />
      </Row>
      {csvSharing.unsharedFile || pdfSharing.unsharedFile ? (
        <Notice onPress={() => navigation.navigate('Exports')}>
          The file is kept in Exports, where you can share it again.
        </Notice>
      ) : null}
    </>
  );
}
