import { View } from 'react-native';
import { createStylesHook, SIZES } from '../../components/theme.js';
import { getProjection } from '../../herd/breedings.js';
import { useHerd } from '../../state/useSession.js';
import { ProjectionFacts } from './ProjectionFacts.js';

const useStyles = createStylesHook((colors) => ({
  panel: {
    padding: 12,
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.tones.info.background,
  },
}));

/** The projection for the dates that are entered in a form. */
export function ProjectionPanel({ method, date, exposureEnd }) {
  const projection = getProjection({ method, date, exposureEnd }, useHerd());
  return (
    <View testID="projection" aria-live="polite" style={useStyles().panel}>
      <ProjectionFacts projection={projection} />
    </View>
  );
}
