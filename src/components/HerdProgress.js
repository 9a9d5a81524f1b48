import { formatNumber } from '../herd/numbers.js';
import { useHerd, useIsHerdIncomplete, useSession } from '../state/useSession.js';
import { Column } from './Layout.js';
import { Notice } from './Notice.js';
import { ProgressBar } from './ProgressBar.js';
import { Text } from './Text.js';

/** Shows the progress of the open herd's download or cache rebuild, or that its download stopped. */
export function HerdProgress({ style }) {
  const herdId = useHerd()?.id;
  const download = useSession((session) => session.downloads[herdId]);
  const rebuild = useSession((session) => session.rebuilds[herdId]);
  if (!useIsHerdIncomplete()) return null;
  if (!download && !rebuild) {
    return (
      <Column style={style}>
        <Notice icon="cloud-download">
          Only part of this herd is here. Lists and figures are not final.
        </Notice>
      </Column>
    );
  }
  const label = download ? 'Getting your records' : 'Updating your animals';
  const doneCount = download ? download.receivedCount : rebuild.refreshedCount;
  const { totalCount } = download ?? rebuild;
  return (
    <Column style={style}>
      <Text variant="muted">
        {label}
        {totalCount > 0 ? `: ${formatNumber(doneCount)} of ${formatNumber(totalCount)}` : null}
      </Text>
      <ProgressBar label={label} value={doneCount} total={totalCount} />
      <Text variant="caption">Lists and figures are not final yet. You can keep recording.</Text>
    </Column>
  );
}
