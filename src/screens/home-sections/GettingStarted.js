import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Heading, Text } from '../../components/Text.js';

export function GettingStarted() {
  const navigation = useNavigation();
  return (
    <Card style={layoutStyles.column}>
      <Heading>Start with your cows</Heading>
      <Text variant="muted">A tag is all that a cow needs. It all works with no signal.</Text>
      <Row wraps>
        <Button
          label="Add cow"
          icon="plus"
          onPress={() => navigation.navigate('CowForm')}
          style={layoutStyles.grow}
        />
        <Button
          label="Import"
          variant="outline"
          feature="import"
          onPress={() => navigation.navigate('Import', { table: 'cows' })}
          style={layoutStyles.grow}
        />
      </Row>
    </Card>
  );
}
