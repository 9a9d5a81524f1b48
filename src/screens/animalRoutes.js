const DETAIL_ROUTE_NAMES = { cow: 'CowDetail', bull: 'BullDetail', calf: 'CalfDetail' };

export function openAnimal(navigation, { kind, id }) {
  navigation.push(DETAIL_ROUTE_NAMES[kind], { id });
}
