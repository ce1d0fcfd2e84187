export const tracking = {
  tracking: {
    badge: 'Tracking',
    toggle: 'Track my location',
    toggleDetail: 'Until check-out, while the app is open',
    required: 'Your company records your location while you are checked in.',
    consentTitle: 'Record your location?',
    consentMessage:
      'From check-in to check-out, your position is recorded every minute or 50 metres, and only while this app is open. Your company’s foremen and admins can see it as the shift’s route. You can work and log loads either way.',
    consentAccept: 'Allow tracking',
    consentDecline: 'Go on without',
    denied: 'Location was not allowed, so this shift is not tracked.',
  },
  shiftRoute: {
    title: 'Shift route',
    distance: 'Distance',
    timeOnSite: 'Time on site',
    points: 'Points',
    drawing: 'Drawing of the route, north up',
    start: 'First point {{time}}',
    end: 'Last point {{time}}',
    gap: 'No points for over {{minutes}} minutes',
    empty: 'No location recorded',
    emptyMessage: 'Points are taken only while tracking is on and the app is open.',
  },
};
