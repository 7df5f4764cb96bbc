export * from '../mapWorkers';
