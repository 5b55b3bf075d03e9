export const testLogins = {
  free: { label: 'Free member', email: 'free@lapel.example' },
  premium: { label: 'Premium member', email: 'premium@lapel.example' },
  moderator: { label: 'Moderator', email: 'moderator@lapel.example' },
};
