const { pressButtons, pressGatedButton, typeText } = require('../support/userActions');

function createManageState(dataSetName, buttonName, continueOpening) {
  return {
    query: `data=${dataSetName}`,
    async open(page) {
      await pressGatedButton(page, 'Manage');
      await pressButtons(page, buttonName);
      await continueOpening?.(page);
    },
  };
}

module.exports = {
  'class-overview': createManageState('class', 'Class overview'),
  'class-overview-by-score': createManageState('class', 'Class overview', (page) =>
    page.getByRole('radio', { name: 'Score' }).click(),
  ),
  'roster-empty': createManageState('family', 'Add several students'),
  'roster-preview': createManageState('family', 'Add several students', (page) =>
    typeText(page, 'Names', 'Rivera, Ana\nMia\nOkonkwo-Richardson, Chidi\nBen'),
  ),
  'roster-invalid-name': createManageState('family', 'Add several students', (page) =>
    typeText(page, 'Names', 'Ben, Alexandria-Josephine-Marie'),
  ),
  worksheets: createManageState('family', 'Worksheets'),
  'worksheets-preview': createManageState('family', 'Worksheets', (page) =>
    page.getByLabel('Preview of version 1').scrollIntoViewIfNeeded(),
  ),
};
