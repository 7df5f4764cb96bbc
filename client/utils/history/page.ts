export * from '../print/page';
