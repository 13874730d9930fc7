export type PeopleRoutes = {
  Person: { id: string };
  PersonForm: { id?: string; name?: string } | undefined;
  FamilyLinkForm: { personId: string };
};
