/** Uploads a file for a kind of import, and gives how it reads. */
export const previewFile = (person, kind, file, { format, ...options } = {}) =>
  person.upload(`/imports/${kind}`, { ...options, file, format: format && JSON.stringify(format) });

/** Uploads and imports a file, and gives the counts. */
export async function importFile(person, kind, file, choices = {}) {
  const { id } = await previewFile(person, kind, file, choices);
  return person.post(`/imports/${kind}/${id}/apply`, choices);
}
