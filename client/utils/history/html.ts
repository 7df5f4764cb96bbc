export * from '../print/html';
