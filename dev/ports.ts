/** `npm test` shifts every port, so that it can run beside `npm run dev`. */
const portOffset = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const ports = {
  auth: 9099 + portOffset,
  firestore: 8080 + portOffset,
  functions: 5001 + portOffset,
  hub: 4400 + portOffset,
  smtp: 2525 + portOffset,
  console: 4000 + portOffset,
  metro: 8081 + portOffset,
  // The Firebase CLI opens these for its own use.
  firestoreWebsocket: 9150 + portOffset,
  functionsInspector: 9229 + portOffset,
  eventarc: 9299 + portOffset,
  tasks: 9499 + portOffset,
  logging: 4500 + portOffset,
};

export const projectId = 'demo-seaglass';
