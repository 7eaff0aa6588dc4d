import { resolve } from 'node:path';
import { Command } from 'commander';
import { formatReport, importCatalogue } from '../catalogue';
import { runWithDatabase } from './database';

const importCommand = new Command('import')
  .description('Import clubs, scorecards, hole lines, places and rankings')
  .argument('<path...>', 'files, gzipped or not, or directories')
  .action((paths: string[]) =>
    runWithDatabase(async (db) => {
      // npm runs scripts in the project root, and sets INIT_CWD to the operator's directory.
      const absolutePaths = paths.map((path) => resolve(process.env.INIT_CWD ?? '', path));
      const report = await importCatalogue(db, absolutePaths, console.log);
      if (report.importedFiles.length > 0) console.log(formatReport(report));
      for (const { path, reason } of report.refusedFiles) {
        console.error(`Refused ${path}: ${reason}`);
        process.exitCode = 1;
      }
    }),
  );

export const importCommands: Command[] = [importCommand];
