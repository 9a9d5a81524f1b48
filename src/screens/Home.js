import { Button, IconButton } from '../components/Button.js';
import { layoutStyles, Row } from '../components/Layout.js';
import { TabScreen } from '../components/Screen.js';
import { ScrollBody } from '../components/ScrollBody.js';
import { QueryContent } from '../components/States.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { useHerd } from '../state/useSession.js';
import { getHomeSummary } from '../store/queries/home.js';
import { CountTiles } from './home-sections/CountTiles.js';
import { GettingStarted } from './home-sections/GettingStarted.js';
import { WatchLists } from './home-sections/WatchLists.js';
import { AttentionNotice } from './settings-sections/AttentionNotice.js';

function MainActions({ hasCows, navigation }) {
  return (
    <>
      <Button
        label="Add calving"
        icon="plus"
        variant={hasCows ? 'primary' : 'outline'}
        onPress={() => navigation.navigate('CalvingForm')}
      />
      <Row wraps>
        <Button
          label="Work cattle"
          icon="fence"
          variant="outline"
          onPress={() => navigation.navigate('WorkCattle')}
          style={layoutStyles.grow}
        />
        <Button
          label="Search"
          icon="magnify"
          variant="outline"
          onPress={() => navigation.navigate('Search')}
          style={layoutStyles.grow}
        />
      </Row>
    </>
  );
}

export function Home({ navigation }) {
  const query = useHerdQuery(getHomeSummary);
  return (
    <TabScreen
      title={useHerd().name}
      action={
        <IconButton icon="cog" label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
    >
      <QueryContent query={query}>
        {(summary) => (
          <ScrollBody isRefreshable>
            <AttentionNotice />
            {summary.cowCount === 0 ? <GettingStarted /> : null}
            <CountTiles summary={summary} />
            <MainActions hasCows={summary.cowCount !== 0} navigation={navigation} />
            {summary.cowCount > 0 ? <WatchLists summary={summary} /> : null}
          </ScrollBody>
        )}
      </QueryContent>
    </TabScreen>
  );
}
