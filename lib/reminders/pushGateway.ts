/** Reaches a member's phones before they have synced. The release has none: Mudroom uses no push vendor. */
export interface PushGateway {
  register(memberId: string): Promise<void>;
  send(memberId: string, title: string, body: string, at: string): Promise<void>;
}
