// The real server with the sample trade, in a process of its own, since Jest's React Native world cannot host it.
import express from 'express';
import { addSampleTrade } from '../../../dev/sample/index.js';
import { devPage } from '../../../dev/server/devPage.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ wrap: (app, services) => express().use('/dev', devPage(services)).use(app) });
await addSampleTrade(server.services);
process.once('disconnect', () => server.stop());
process.send(server.url);
