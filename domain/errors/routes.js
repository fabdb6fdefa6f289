export const routeErrors = {
  route_in_past: [409, 'That day is over, so its route cannot be changed.'],
  route_changed: [409, 'This route has changed since you opened it.'],
  routes_differ: [409, 'Some of those weeks already have a different route on that day: {{count}} in all.'],
  route_too_long: [409, 'A route takes at most {{limit}} stops.'],
  route_agent_inactive: [409, '{{name}} is no longer an agent here, so cannot be given stops.'],
  route_outlet_closed: [409, '{{name}} is archived, so it cannot be added to a route.'],
  stop_visited: [
    409,
    'The agent has checked in at {{name}}, so it stays on the route. Check the stops and save again.',
  ],
  stop_not_open: [409, 'One of those stops has just been visited or moved. Check the list and try again.'],
  hand_over_to_self: [400, 'Choose another agent to take these stops.'],
};
