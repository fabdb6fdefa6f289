/** Whether a read was refused for what the page's address names, which trying again cannot mend. */
export const isBrokenView = (query) => [400, 404].includes(query.error?.status);
