/** Opens a new Breeding form for the cow with `tag`. `method` is the label of a choice. */
export async function startBreeding(phone, { tag, method }) {
  await phone.openTab('Breeding');
  await phone.tapButton('Add breeding');
  await phone.pickAnimal('cow', tag);
  await phone.selectChoice('Method', method);
}

/** Opens the form of the latest breeding of the cow with `tag`. */
export async function openBreeding(phone, tag) {
  await phone.openTab('Breeding');
  await phone.getByTestId(`breeding-${tag}`).getByRole('button').first().click();
}

export async function pickSemenLot(phone, bullLabel) {
  await phone.tapButton(/^Semen lot: /);
  await phone.page.getByRole('dialog').getByTestId(`lot-${bullLabel}`).click();
}
