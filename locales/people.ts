export const people = { addAsNew: { ta: 'புதிய நபராகச் சேர்', en: 'Add as a new person' } };
