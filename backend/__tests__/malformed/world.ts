import { createHash, randomUUID } from 'node:crypto';
import { phoneRedirectUri } from '../../../contract/protocol';
import { sampleDocx, samplePdf, sampleXlsx, sampleZip } from '../../demo/samples';
import { createFolder } from '../../provision';
import { digestOf } from '../../random-secrets';
import { creationHeaders, obtainCode, signIn } from '../../testing';

let organisations = 0;

/** An organisation with one of everything, and the real values that requests may name. */
export async function furnish({ app, context, addOrganisation }) {
  const { organisation, admin, member, editor, company } = await addOrganisation(
    `org${++organisations}`,
  );
  await admin.call('PATCH', '/policy', { allowExternalLinks: true });
  const folders = [company];
  for (const name of ['a', 'b', 'c']) {
    folders.push(await createFolder(context, admin, folders.at(name === 'c' ? 0 : -1).id, name));
  }
  const sections = [{ heading: 'Cranes', paragraphs: ['Lift slowly'] }];
  const pdf = await samplePdf('Manual', sections);
  const contents = {
    'word.txt': Buffer.from('Some words'),
    'word.pdf': pdf,
    'word.docx': sampleDocx('Manual', sections),
    'word.xlsx': sampleXlsx({ Stock: [['Bolt', 1]] }),
    'word.zip': sampleZip({ 'inner.pdf': pdf }),
  };
  const files = [];
  for (const [name, bytes] of Object.entries(contents))
    files.push(await admin.upload(company.id, name, bytes));
  const [file] = files;
  const editIds = files.map(() => randomUUID());
  const creation = creationHeaders({ folderId: company.id, name: 'unfinished' }, 100_000);
  const upload = await admin.send('POST', '/files', undefined, creation);
  const link = await admin.call('POST', `/files/${file.id}/links`, {
    expiresAt: '2030-01-02T00:00:00Z',
  });
  const group = await admin.call('POST', '/admin/groups', { name: 'Buyers' });
  const phone = await signIn(app, member);
  const { code, codeVerifier } = await obtainCode(app, editor);
  const userIds = [member.id, editor.id];

  const values = {
    fileId: files.map(({ id }) => id),
    folderId: folders.map(({ id }) => id),
    userId: userIds,
    groupId: [group.id],
    principalId: [...userIds, group.id],
    versionId: files.map(({ currentVersionId }) => currentVersionId),
    repositoryId: [company.repositoryId],
    editId: editIds,
    email: [member.email, 'new@acme.example'],
    current: [admin.password],
    state: ['state'],
    password: [member.password],
    org: [organisation.code],
    code: [organisation.code, code],
    codeVerifier: [codeVerifier],
    code_challenge: [digestOf(codeVerifier)],
    redirectUri: [phoneRedirectUri],
    refreshToken: [phone.refreshToken],
    refreshProof: [phone.refreshProof],
    secret: [link.url.split('/').at(-1)],
    checksum: [createHash('sha256').update(pdf).digest('hex')],
    part: ['content', 'thumbnail', 'text'],
    name: [...Object.keys(contents), 'other'],
    q: ['word', 'wo', 'org'],
    baseVersion: ['1'],
    onConflict: ['keepBoth', 'overwrite'],
    key: ['text', 'word/document.xml#1', 'xl/worksheets/sheet1.xml#A1'],
    bytes: Object.values(contents),
  };
  const aliases = {
    parentId: 'folderId',
    recipientId: 'principalId',
    mentions: 'userId',
    redirect_uri: 'redirectUri',
  };
  /** By the word before `:id` in a route. What replies hold is added under the same word. */
  const idsAfter = {
    files: values.fileId,
    folders: values.folderId,
    users: userIds,
    groups: values.groupId,
    repositories: values.repositoryId,
    devices: [phone.deviceId],
    uploads: [upload.headers.location.split('/').at(-1)],
    shares: [link.id],
    callback: [organisation.id],
  };
  const cursors = {};

  function known(name, route = '') {
    if (name === 'anyId') return Object.values(idsAfter).map(([first]) => first);
    if (name === 'id') return idsAfter[/(\w+)\/:id/.exec(route)?.[1]] ?? [];
    if (name === 'cursor') return cursors[route] ?? [];
    return values[aliases[name] ?? name.replace(/Ids$/, 'Id')] ?? [];
  }
  function learn(route, reply, location) {
    const state = URL.parse(location ?? '')?.searchParams.get('state');
    if (state && route === '/auth/provider') values.state.unshift(state);
    if (typeof reply?.next === 'string') (cursors[route] ??= []).push(reply.next);
    if (reply?.id && !route.endsWith(':id'))
      (idsAfter[route.split('/').at(-1)] ??= []).push(reply.id);
  }
  return { admin, known, learn };
}
