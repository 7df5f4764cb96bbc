/** Invites `member` to one of `owner`'s horses and accepts. Returns the membership. */
export async function share(owner, member, horseId: string, role: string, terms = {}) {
  const { token } = (await owner.post(`/api/horses/${horseId}/invitations`, { role, ...terms })).body;
  const { status, body } = await member.post(`/api/invitations/${token}/accept`);
  if (status !== 204) throw new Error(`Joining failed: ${JSON.stringify(body)}`);
  return (await owner.get('/api/horse-members')).body.items.find(
    (each) => each.horseId === horseId && each.userId === member.user.id,
  );
}
