import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { formatDay } from '../../herd/dates.js';
import { formatCount, formatNumber } from '../../herd/numbers.js';
import { parseDay } from '../../transfer/import/dayValues.js';
import { abbreviateList, listFileNotes } from '../../transfer/import/previewTable.js';
import { ImportRowCard } from './ImportRowCard.js';

const INLINE_ROW_COUNT = 3;

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
];

const MISSING_DAM_OPTIONS = [
  { value: 'active', label: 'Add to cows' },
  { value: 'sold', label: 'Add as sold' },
  { value: 'skip', label: 'Skip their calves' },
];

function QuestionCard({ title, detail, ...segmentsProps }) {
  return (
    <Card style={layoutStyles.column}>
      <Text variant="strong">{title}</Text>
      <Text variant="muted">{detail}</Text>
      <Segments {...segmentsProps} />
    </Card>
  );
}

function DateOrderQuestion({ source: { column, dateOrder, dateQuestion }, onChange }) {
  const { value, error } = parseDay(dateQuestion.example, dateOrder);
  return (
    <QuestionCard
      title={`Which comes first in “${column.label}”?`}
      detail={`${dateQuestion.example} ${error ?? `is read as ${formatDay(value)}`}.`}
      label={`Date order in ${column.label}`}
      options={DATE_ORDER_OPTIONS}
      value={dateOrder}
      onChange={onChange}
    />
  );
}

function CountBadge({ rows, label, tone }) {
  return rows.length > 0 ? (
    <Badge label={`${formatNumber(rows.length)} ${label}`} tone={tone} />
  ) : null;
}

/** What stands above the preview's table: counts, questions, and the first rows with messages. */
export function ImportSummary({ plan, request, onChange, onToggleRow, onShowRows }) {
  const { missingDamTags } = plan;
  const flaggedRows = plan.rows.filter((row) => row.messages.length > 0);

  function setDateOrder(fieldName, dateOrder) {
    onChange({ ...request, dateOrders: { ...request.dateOrders, [fieldName]: dateOrder } });
  }

  return (
    <>
      <Row wraps>
        <CountBadge rows={plan.addedRows} label="to add" tone="success" />
        <CountBadge rows={plan.markedRows} label="to check" tone="warning" />
        <CountBadge rows={plan.skippedRows} label="skipped" tone="danger" />
      </Row>
      {plan.sources
        .filter((source) => source.dateQuestion)
        .map((source) => (
          <DateOrderQuestion
            key={source.field.name}
            source={source}
            onChange={(dateOrder) => setDateOrder(source.field.name, dateOrder)}
          />
        ))}
      {missingDamTags.length > 0 ? (
        <QuestionCard
          title={`${formatCount(missingDamTags.length, 'dam is', 'dams are')} not in your herd`}
          detail={abbreviateList(missingDamTags)}
          label="Dams not in your herd"
          options={MISSING_DAM_OPTIONS}
          value={plan.missingDamStatus}
          onChange={(missingDamStatus) => onChange({ ...request, missingDamStatus })}
        />
      ) : null}
      {flaggedRows.slice(0, INLINE_ROW_COUNT).map((row) => (
        <ImportRowCard key={row.rowNumber} row={row} onToggle={onToggleRow} />
      ))}
      {flaggedRows.length > INLINE_ROW_COUNT ? (
        <Button
          label={`See all ${formatCount(flaggedRows.length, 'row')} with problems`}
          variant="outline"
          onPress={() => onShowRows(flaggedRows)}
        />
      ) : null}
      {listFileNotes(plan, request).map((note) => (
        <Text key={note} variant="muted">
          {note}
        </Text>
      ))}
    </>
  );
}
