// A phone runs one copy of the app.
export const onOtherTabWrite = () => () => {};
export const inTurnWithOtherTabs = (_name, work) => work();
