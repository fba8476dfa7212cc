/** Walks through every screen, in either language, and stops at each. */
import type { Messages } from "@/lang/en/messages";
import { holdNextJob } from "./browserStorage";
import { lockedLetter, longNamedForm, PASSWORD, renamedText, signedLetter } from "./documents";
import type { Visitor } from "./visitor";

export async function tour(
  user: Visitor,
  words: Messages,
  stop: (screen: string) => Promise<void>,
): Promise<void> {
  const { workflows, result, shell } = words;
  const at = async (screen: string, sign: string | RegExp): Promise<void> => {
    await user.sees(sign);
    await stop(screen);
  };
  const card = (name: string): RegExp => new RegExp(`^${name}`);

  await user.tap(shell.tabs.history, "tab");
  await at("empty History", words.history.empty);
  await user.tap(shell.tabs.index, "tab");
  await user.pick(words.home.choose, await renamedText());
  await at("Home", words.errors.NotAPdf);

  await user.pick(card(workflows.metadata.name), await lockedLetter());
  await user.fillIn(words.analysis.password.label, "wrong");
  await at("password", words.errors.PasswordIncorrect);
  await user.fillIn(words.analysis.password.label, PASSWORD);
  await user.tap(words.analysis.proceed);
  await at("metadata Options", words.metadata.propertyNames.Author!);
  await user.tap(shell.goBack);
  await user.tap(workflows.signingReady.name, "radio");
  await user.tap(words.analysis.proceed);
  await at("signing-ready Options", words.options.toggles.stripMetadata.effect);
  await user.tap(words.options.run);
  await at("signing-ready Result", result.blockersTitle);
  await user.tap(result.leave);

  await user.pick(card(workflows.correction.name), await signedLetter());
  await user.tap(words.analysis.proceed);
  await user.tap(words.options.toggles.allowRasterize.name, "switch");
  await at("correction Options", words.options.rasterize.title);
  await user.tap(words.options.signature.accept, "checkbox");
  const release = await holdNextJob(user.page);
  await user.tap(words.options.run);
  await at("Processing", words.processing.stay);
  await user.tap(shell.stop);
  await release();
  await user.sees(words.options.rasterize.title);
  await user.tap(shell.goBack);
  await user.sees(words.analysis.title);
  await user.tap(shell.goBack);

  await user.pick(card(workflows.compress.name), await longNamedForm());
  await user.tap(words.size.changeLimits);
  await user.fillIn(words.settings.limits.emailLimitMB, "1");
  await at("Analysis", words.analysis.facts.title);
  await user.tap(words.analysis.proceed);
  await at("compress Options", words.compress.verdicts.fits());
  await user.tap(card(words.compress.target.kinds.custom), "radio");
  await user.fillIn(words.compress.target.field, "5 kB");
  await at("Options with a bad size", words.compress.target.problems.targetTooSmall);
  await user.fillIn(words.compress.target.field, "20 kB");
  await at("Options with a size out of reach", new RegExp(`^${words.compress.fit.to("")}\\d`));
  await user.tap(card(words.compress.target.kinds.emailLimit), "radio");
  await user.tap(card(words.presets.best.name), "radio");
  await at("Options with a note", words.compress.notes.useFit);
  await user.tap(words.options.run);
  await at("Result over its target", result.next.another);
  await user.tap(card(words.compress.fit.to("1")));
  await at("Result", workflows.compress.done);
  await user.tap(words.comparison.title);
  await at("before and after", words.comparison.sides.original);
  await user.tap(shell.goBack);
  await user.tap(result.next.done);
  await at("History", words.history.swipeHint);
  await user.tap(/^signed\.pdf/);
  await at("Result of a cancelled job", result.failed);
  await user.tap(result.leave);

  await user.tap(shell.tabs.settings, "tab");
  await user.fillIn(words.settings.suffix, "a/b");
  await at("Settings", words.settings.problems.suffixSlash);
  await user.tap(words.settings.clear.action);
  await at("confirmation", words.settings.clear.dialog.consequence);
  await user.tap(shell.stop);
  await user.tap(words.aboutApp.title);
  await at("About", words.aboutApp.statements.independence.text);
}
