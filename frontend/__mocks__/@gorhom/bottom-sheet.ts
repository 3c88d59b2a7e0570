// The library's mock has a default export, but does not declare itself an ES module.
module.exports = { __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") };
