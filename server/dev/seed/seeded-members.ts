export interface SeededMember {
  id: string;
  email: string;
}

/** The seeded members that each domain's demo data refers to. */
export interface SeededMembers {
  free: SeededMember;
  premium: SeededMember;
  moderator: SeededMember;
  /** The demo members around Lisbon, in a fixed order. Each has an approved photo. */
  nearbyMembers: SeededMember[];
}
