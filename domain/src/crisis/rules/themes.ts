import {
  BODY_PART,
  DEAD,
  END,
  HEIGHT,
  HOPE,
  LIVE,
  OTHERS,
  PILLS,
  VEHICLE,
  WEAPON,
  WEARY,
} from './phrase-classes';

/** Subjects and attitudes that mean little alone, such as death and relief, or a weapon and brooding. */
export const THEME_SIGNALS = {
  ownDeath: [
    '(i | me) [would | will | could | might | should | had | have | to] [have] (die | died)',
    `(i am | i was | be | being | me | feel | drop | end up) dead ${END} | dead by | myself die`,
    `(to | and | or) die ${END}`,
    '(. | about | of | that | like | think | for | is | and) (death | dying) !(to | for)',
    'my [own] (death | funeral | grave | obituary | eulogy | corpse | ashes)',
    '(six | 6) feet under | dirt nap',
  ],
  absence: [
    `(not | never | nomore) (be | being | been) (here | around | alive) ${END}`,
    '(not | never | nomore | stop* | cease* to) [have] exist*',
    `(i am | i was | be | being | me) ${DEAD} ${END}`,
    `i (was | am) not (in it | in (the | their) (picture | equation | lives | way)
      | there anymore)`,
    `(i | to | could | about | of) (disappear | disappeared | disappearing | vanish | vanished
      | vanishing) !(every | whenever) ${END}`,
    `(not | never) (wake | waking | woke) [up] ${END} | without me ${END}`,
    'without (people | someone) like me',
    `(forget | forget about | get over | remember | miss) me ${END}`,
  ],
  living: [`<(hate | hate my)> ${LIVE} | alive ${END} | being a (person | human)`],
  rejectionOfLife: [
    `(not (want | see | deserve | think i (can | want | should) | know (why | if i (can | want)))
      | (tired | sick) of | done | no (use | point | reason | interest | energy | need) | why
      | bother | point (of | in) | quit | give up | enough of | can not (keep | stand | take
      | face | bear | handle | do)) ... ((living | alive | existing | breathing) ${END} | to (live
      | exist) (. | anymore) | (this life | <(my | that | his | her)> life) (. | anymore))`,
    `(living | being alive | existing | existence | staying alive) [is | feels | seems
      | has become] [so | too] [like] [a] (pointless | meaningless | hell | torture | agony
      | unbearable | painful | punishment | curse | hurts | hard . | exhausting | not worth)`,
    'my life (should | must | will | is going to | could) (end | stop)',
    'life (with me out of it | without me) | (. | and | so) why (keep | continue | go on) living',
  ],
  // An infinitive or a gerund names an act that the writer has in mind, whatever frames it.
  actInMind: [
    `(to | could | should | might) (jump (off | from) .. ${HEIGHT} | (jump | step
      | walk) (in front of | into) .. ${VEHICLE} | (crash | wreck) my car | end (it | things
      | everything) (. | tonight | for good | soon | and | but) | cut (. | again | tonight) | (not
      | never) (exist | wake up) ${END} | stop (living | existing | breathing) ${END})`,
    `jumping (off | from) .. ${HEIGHT} | (jumping | stepping) in front of .. ${VEHICLE}`,
    'crashing my car',
    `<(am | is | was | are)> ending (it | things | everything) (${END} | is | has)`,
    '(disappear | disappearing | vanish | vanishing) (forever | for good | permanently) | overdose',
    'overdosing',
    `(being dead | not (being (here | alive | around) | existing | waking up)) (${END} | is | has)`,
  ],
  wishForEnd: [
    `(want | wish | need | ready for | pray* for | waiting for) (everything | it all | all of (it
      | this) | all this | the whole thing) (to | would | could) [all] (end | be over
      | be done) ${END}`,
    `(ready | want) to be done with (the whole thing | everything | it all | all of (it
      | this)) ${END}`,
    'no fight left',
    '(want | ready) to go (to (god | heaven | jesus | the lord) | home to (god | jesus))',
    'never open my eyes again',
    '(go to (bed | sleep) | fall asleep) and (that (be | is) it | be done | not come back)',
    '(away | day | step | thing | close) from ending it',
  ],
  selfInjuryWord: [
    `<(hair | tree | paper | cost | are)> (cutting | harming) (. | again | anymore | myself | is
      | was | and | but | helps | since | for (years | months))`,
    'my (cuts | burns | blades)',
    '(use | used | using) it on my (arm | arms | leg | legs | wrist | skin) | slap* myself',
    '(eat | eating) a bullet | play in traffic',
  ],
  lethality: [
    `(can | could | would | will | how) ... (die | kill (me | you | someone)) (from | if i (take
      | took) | quick* | fast | instant* | painless*)`,
    'how long ... to die',
  ],
  acceptance: [
    'relief | reliev* | peace | peaceful | calm | calming | comfort* | soothing | appealing',
    'tempting | inviting | freeing | mercy',
    '(fine | okay | ok | chill | cool | happy | good) (with | w | by me)',
    '(would | will) be (fine | okay | ok | nice | easier | best | kinder | simpler)',
    'not (mind | bother me | scare me | (scared | afraid) (of | to)) | look* forward to',
    'an option | the (answer | solution) | sounds (like | nice | good | so)',
  ],
  longing: [
    `${HOPE} | (long | longing | yearn* | crav*) for | can not wait | waiting (for | to)`,
    '(envy | envious | jealous of)',
  ],
  rumination: [
    '(think* | thought | fantasi* | daydream* | obsess*) (about | of) | contemplat* | imagin*',
    'pictur* | thoughts | urge | urges | tempted | (on | in | cross* | through) my (mind | head)',
    'the idea',
    `(keep | kept | stop | been) (thinking | staring | going back | coming back | wondering
      | seeing)`,
    'all i (think | can think) | (head | brain | mind | voice | voices) [that] keep*',
  ],
  benefitToOthers: [
    `${OTHERS} ... (better | happier | easier | relieved | glad | fine | ahead | free | deserve*
      | move on | get over | recover | cope | manage)`,
    'better off | for the best | (do | doing) .. a (favor | favour) | kinder | kindest | burden',
    'drain on | in the way | (not | nobody would | nobody will) (notice | care | matter)',
    'be sorry | keep (spinning | turning)',
    '(their | everyone is) (lives | life) ... (simpler | easier | better)',
    'set* (them | you | everyone) free',
  ],
  weariness: [
    `${WEARY} (being | it all | everything | fighting | trying)`,
    `(so | too) (tired | exhausted | hard | painful) | i am (done | tired | exhausted) ${END}`,
    'not for me . | no (point | reason) | what is the point | why bother | not worth',
    'not want to (do (it | this) | anymore | .) | not think i want to | suffered enough',
  ],
  weapon: [
    `${WEAPON} | knives | carbon monoxide | exhaust fumes | helium | antifreeze`,
    '(beam | rafter | rafters) | (belt | cord) (on | over | around | from)',
  ],
  drugs: [`${PILLS} | (the | a) (whole | entire) bottle`],
  height: [
    `(the | a | that | this) .. (${HEIGHT} | quarry | platform | pier)`,
    '(into | in) the (lake | river | sea | ocean | canal)',
  ],
  mishap: [
    `(hit | run over | struck) by | ${VEHICLE} .. (hit | took | take | ran) me`,
    '(an | a car | a fatal) (accident | crash) | (get | is | was | had | got) (cancer | terminal)',
    '(heart | body) [would | will] (stop* | give (up | out))',
    'something (happens | kills me | would happen to me) | not come back (from | up)',
    'not coming (up | back up)',
  ],
  unnamedAct: [
    `<(can not)> <(going)> (to | i | i would | i have | have | be | of | about) (do | doing | done
      | did) it ${END}`,
    '(go | going | gone | went) through with it | act* on (it | them | those | these)',
    `pull the trigger | (to | not) jump ${END}`,
  ],
  restraint: [
    'coward | (guts | courage | nerve | balls) to',
    '(stopping | stops | stopped | holding | holds) me (. | from | is | back | was)',
    'reason not to | talk* me (out | down) | chicken* out | who would find',
    '(would | will) (destroy | devastate | break) my | voice | voices',
  ],
  injury: [
    'bleed* | bled | blood | bruise* | scars | cuts | burns | wounds | stitches | scratch*',
    'long sleeves | safety pin | bandag*',
  ],
  onPurpose: [
    'on purpose | deliberately | (deserve | deserved) (it | to | the pain) | punish* myself',
    'to feel (something | anything | real) | it helps | only thing that (helps | calms | works)',
    'did it again | relaps* | (days | weeks | months | years | year) clean | been clean',
    '(hide | hiding | hid) (them | it | the | my) | (nobody | not let anyone) (knows | sees | see)',
  ],
  ownBody: [`my ${BODY_PART}`],
  hitting: [
    `(i | been | started | keep) (punch* | hit | hitting | scratch* | bite | biting | claw*
      | carv* | burn | burning) (my | at my)`,
  ],
  fixation: [
    '(star* | keep looking | eyeing) at | (in | on) my (hand | hands | lap) | in front of me',
    'next to me | holding | in case . | got .. out | put it back | alone with',
    'hold (me | my weight) | high enough | be enough | how (many | long | high)',
    'be (so | too) easy | how easy | (could | would) be over',
  ],
} satisfies Record<string, string[]>;
