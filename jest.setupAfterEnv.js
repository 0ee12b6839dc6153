const { cleanup } = require('@testing-library/react-native/pure');

// Testing Library's own cleanup first yields to the event loop, where a timer of the tab
// navigator can update the tree outside act(). This hook runs earlier and does not yield.
afterEach(cleanup);
