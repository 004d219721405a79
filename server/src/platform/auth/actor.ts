import type {Language, Permission, PERMISSIONS} from '@seamlane/contract';

interface SignedInUser {
  sessionId: string;
  userId: string;
  name: string;
  language: Language;
}

export interface SupplierActor extends SignedInUser {
  role: 'owner' | 'member';
  memberId: string;
  businessId: string;
}

export interface ApplicantActor extends SignedInUser {
  role: 'applicant';
  memberId: null;
  businessId: null;
}

export interface OfficeActor extends SignedInUser {
  role: 'staff' | 'integration';
  memberId: null;
  businessId: null;
}

/** The authenticated caller of a route or socket event. */
export type Actor = SupplierActor | ApplicantActor | OfficeActor;

interface ActorByRole {
  anonymous: undefined;
  applicant: ApplicantActor;
  owner: SupplierActor;
  member: SupplierActor;
  staff: OfficeActor;
  integration: OfficeActor;
}

/** The callers that can hold permission `P`. A public route does not look its caller up. */
export type PermittedActor<P extends Permission> = P extends 'public'
  ? undefined
  : ActorByRole[(typeof PERMISSIONS)[P][number]];

export function isOfficeActor(actor: Actor): actor is OfficeActor {
  return actor.role === 'staff' || actor.role === 'integration';
}
