export { importCatalogue, type ImportReport } from './importCatalogue';
export { formatReport } from './report';
