import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LISBON } from '../../dev/create-member.js';
import { limits } from '../../src/limits.js';
import { listGifts } from '../../src/modules/gifts/gifts.service.js';
import { sendText } from '../chat/support.js';
import { createImage, createPhoto } from '../support/photos.js';
import { connectSocket, openSocket } from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  addIllFormedValue,
  createArbitrary,
  illFormedValueArbitrary,
  openApiDocument,
} from './input-arbitraries.js';

const server = setUpTestServer();

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
  // Each run changes the database, so a shrunk input would not meet the same state.
  endOnFailure: true,
};

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => [method, path, operation]),
);

/** A member whom no role, lock, balance or rate limit stops, and real values for his requests. */
async function createScenario() {
  const { context } = server;
  vi.spyOn(context.rateLimiter, 'consume').mockResolvedValue();
  const member = await server.createMember({ role: 'moderator', isPremium: true, points: 100_000 });
  const [other, reporter] = [await server.createMember(), await server.createMember()];
  const message = await sendText(server, other, member);
  const photos = [
    await createPhoto(context, member.id),
    await createPhoto(context, member.id, { purpose: 'chat' }),
    await createPhoto(context, other.id),
    await createPhoto(context, other.id, { state: 'pending' }),
  ];
  const [reportId, postId] = [randomUUID(), randomUUID()];
  const subject = { kind: 'member', memberId: other.id };
  await reporter.api.post('/reports').send({ id: reportId, subject, reason: 'spam' }).expect(204);
  await other.api.post('/feed/posts').send({ id: postId, text: 'Hello' }).expect(204);

  const signUpEmail = 'applicant@example.com';
  await server.api.post('/auth/code').send({ email: signUpEmail }).expect(204);

  const memberIds = [member.id, other.id, other.id.toUpperCase()];
  const photoIds = photos.map(({ id }) => id);
  const knownValues = {
    id: [reportId, postId, randomUUID()],
    idempotencyKey: [message.clientId, randomUUID(), randomUUID()],
    memberId: memberIds,
    recipientId: memberIds,
    photoId: photoIds,
    photoIds: [[photoIds[0]], photoIds],
    sourcePhotoId: photoIds,
    conversationId: [message.conversationId],
    messageId: [message.id],
    after: [message.id],
    before: [message.id],
    reportId: [reportId],
    postId: [postId],
    giftId: (await listGifts(context.database)).map(({ id }) => id),
    cityId: [LISBON.cityId],
    radiusKm: limits.radiusStepsKm,
    minAge: [limits.minimumAge],
    minHeightCm: [limits.heightMinCm],
    email: [signUpEmail, other.email],
    code: [context.mailer.getLastCode(signUpEmail)],
    termsAccepted: [true],
    timeZone: ['UTC', 'Pacific/Kiritimati', '+05:30'],
    file: [
      await createImage().png().toBuffer(),
      (await createImage().jpeg().toBuffer()).subarray(0, 300),
    ],
  };
  return { member, knownValues };
}

function createParametersSchema(operation, location) {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function createRequestArbitrary(operation, knownValues) {
  const createInput = (schema) => addIllFormedValue(createArbitrary(schema, knownValues));
  const [content] = Object.values(operation.requestBody?.content ?? {});
  return fc.record({
    pathValues: createInput(createParametersSchema(operation, 'path')),
    queryValues: createInput(createParametersSchema(operation, 'query')),
    body: createInput(content?.schema ?? {}),
    isTruncated: fc.constantFrom(...Array(19).fill(false), true),
  });
}

const convertToText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** An array becomes a repeated field. */
function listFields(values) {
  return Object.entries(typeof values === 'object' ? (values ?? {}) : {}).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, item]),
  );
}

const encodeQuery = (values) =>
  new URLSearchParams(listFields(values).map(([name, value]) => [name, convertToText(value)]));

function encodeBody(mediaType, body) {
  if (mediaType === 'application/x-www-form-urlencoded') return encodeQuery(body);
  if (mediaType === 'application/json')
    return new Blob([JSON.stringify(body)], { type: mediaType });
  const form = new FormData();
  for (const [name, value] of listFields(body)) {
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : convertToText(value));
  }
  return form;
}

async function sendRequest(
  member,
  [method, path, operation],
  { pathValues, queryValues, body, isTruncated },
) {
  const pathname = path.replaceAll(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(convertToText(pathValues?.[name] ?? null)),
  );
  const [mediaType] = Object.keys(operation.requestBody?.content ?? {});
  const content = mediaType && (await new Response(encodeBody(mediaType, body)).blob());
  const response = await fetch(`${server.url}${pathname}?${encodeQuery(queryValues)}`, {
    method: method.toUpperCase(),
    headers: { authorization: `Bearer ${member.accessToken}` },
    body:
      content && isTruncated
        ? content.slice(0, Math.floor(content.size / 2), content.type)
        : content,
  });
  await response.arrayBuffer();
  return response.status;
}

const listErrorLogs = () => server.logLines.filter((line) => JSON.parse(line).level >= 50);

test.each(operations)('%s %s answers any input without a server error', async (...operation) => {
  const { member, knownValues } = await createScenario();
  const property = fc.asyncProperty(
    createRequestArbitrary(operation[2], knownValues),
    async (input) => {
      const status = await sendRequest(member, operation, input);
      expect(listErrorLogs()).toEqual([]);
      expect(status).toBeLessThan(500);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['before', () => openSocket(server)],
  ['after', (member) => connectSocket(server, member)],
])(
  'the socket takes any frame %s authentication without a server error',
  async (_, createClient) => {
    const { member, knownValues } = await createScenario();
    const event = addIllFormedValue(
      createArbitrary(openApiDocument.components.schemas.ClientEvent, knownValues),
    );
    const frames = fc.oneof(
      { weight: 8, arbitrary: event.map((value) => JSON.stringify(value)) },
      { weight: 1, arbitrary: illFormedValueArbitrary.map(convertToText) },
      { weight: 1, arbitrary: fc.uint8Array() },
    );
    const property = fc.asyncProperty(frames, async (frame) => {
      const client = await createClient(member);
      client.socket.send(frame);
      // `flush` rejects when the server has closed the socket, which the close code then explains.
      await Promise.allSettled([client.flush()]);
      client.socket.close();
      expect(await client.closed).toBeLessThan(4500);
      expect(listErrorLogs()).toEqual([]);
    });
    await fc.assert(property, { ...RUN_OPTIONS, numRuns: RUN_OPTIONS.numRuns * 4 });
  },
);
