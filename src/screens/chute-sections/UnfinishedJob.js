import { Button } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Heading } from '../../components/Text.js';
import { describeProgress, JOB_TYPES } from '../../herd/chute/jobs.js';
import { formatDay, getToday } from '../../herd/dates.js';
import { useButtonCommand } from '../../state/useCommand.js';
import { finishChuteJob, resumeChuteJob } from '../../store/chute/jobCommands.js';

/** A job from an earlier day, which must not silently give today's entries its old date. */
export function UnfinishedJob({ progress }) {
  const runCommand = useButtonCommand();
  const { type, date } = progress.job;
  return (
    <ScrollBody>
      <Heading>This job is not finished</Heading>
      <Card>
        <CardTitle title={JOB_TYPES[type].label} />
        <Facts facts={{ Date: formatDay(date), Saved: describeProgress(progress) }} />
      </Card>
      <Button
        label="Continue, dated today"
        onPress={() => runCommand(resumeChuteJob, { date: getToday() })}
      />
      <Button
        label={`Continue, dated ${formatDay(date)}`}
        variant="outline"
        onPress={() => runCommand(resumeChuteJob, { date })}
      />
      <Button
        label="Finish it and start another"
        variant="outline"
        onPress={() => runCommand(finishChuteJob)}
      />
    </ScrollBody>
  );
}
