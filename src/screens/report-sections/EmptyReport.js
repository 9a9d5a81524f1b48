import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/States.js';

function describeEmptyReport({ type, seasonLabel }) {
  if (type === 'cow-ranking') {
    return {
      title: 'No cows to rank',
      message: 'Cows are ranked by the weaning weights of their calves.',
      action: { label: 'Add cow', routeName: 'CowForm' },
    };
  }
  if (type === 'breeding') {
    return {
      title: `No breedings for ${seasonLabel}`,
      message: 'A breeding belongs to the season in which its calf is due.',
      action: { label: 'Add breeding', routeName: 'BreedingForm' },
    };
  }
  return {
    title: `No calves in ${seasonLabel}`,
    message: 'Pick another season, or record a calving.',
    action: { label: 'Add calving', routeName: 'CalvingForm' },
  };
}

export function EmptyReport({ report }) {
  const navigation = useNavigation();
  const { title, message, action } = describeEmptyReport(report);
  return (
    <EmptyState icon="chart-bar" title={title} message={message}>
      <Button
        icon="plus"
        label={action.label}
        onPress={() => navigation.navigate(action.routeName)}
      />
    </EmptyState>
  );
}
