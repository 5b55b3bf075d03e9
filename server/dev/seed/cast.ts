export interface CastMember {
  id: string;
  email: string;
}

/** The seeded members that each domain's demo data refers to. */
export interface Cast {
  free: CastMember;
  premium: CastMember;
  moderator: CastMember;
  /** The demo members around Lisbon, in a fixed order. Each has an approved photo. */
  locals: CastMember[];
}
