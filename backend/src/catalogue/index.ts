export { importCatalogue } from './importCatalogue';
export { formatReport } from './report';
