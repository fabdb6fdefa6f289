import { nothing } from '../../../domain/schemas/common.js';
import { photoAddress } from '../../../domain/schemas/fieldWork.js';
import { agentDayQuery, agentPhotosQuery, pathsQuery } from '../../../domain/schemas/team.js';
import { readAgentDay } from './agentDay.js';
import { listPositions, readPaths, readTeam } from './overview.js';
import { downloadPhoto, readAgentPhotos } from './photos.js';

export const endpoints = [
  { route: 'GET /team', schema: nothing, handle: readTeam },
  { route: 'GET /team/positions', schema: nothing, handle: listPositions },
  { route: 'GET /team/paths', schema: pathsQuery, handle: readPaths },
  { route: 'GET /team/agents/:id', schema: agentDayQuery, handle: readAgentDay },
  { route: 'GET /team/agents/:id/photos', schema: agentPhotosQuery, handle: readAgentPhotos },
  { route: 'GET /team/photos/:id', schema: photoAddress, handle: downloadPhoto },
].map((endpoint) => ({ ...endpoint, permission: 'supervise' }));
