export const userData = {
  note: 'Meet me under the plum tree',
  title: 'Our first apartment',
  email: 'mia@example.com',
  code: '482913',
  token: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
  signedUrl: 'https://capsule.example/media/photo?sig=c2lnbmVkLXVybA',
};

/** Returns an error that quotes `value` in every position that a library could use. */
export function createErrorQuoting(value: string) {
  const cause = new TypeError(`Invalid input:\n${value}\n    at ${value} (/srv/a.js:1:2)`, {
    cause: value,
  });
  return Object.assign(new Error(`Rejected ${value}`, { cause }), {
    code: value,
    rejected: [value],
    response: { body: value },
  });
}

export function createSmtpError() {
  return Object.assign(new Error(`550 <${userData.email}> unknown`), {
    code: 'EENVELOPE',
    responseCode: 550,
  });
}
