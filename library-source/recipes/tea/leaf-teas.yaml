- id: english-breakfast-tea
  name: English Breakfast Tea
  aliases: [Builder's Tea, Black Tea with Milk]
  sourceId: traditional
  tags: [Leaf tea, Classic, Hot, Breakfast]
  glass: Mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: black tea, amount: 2, unit: tsp, note: 'A breakfast blend, loose or bagged' }
    - { name: milk, amount: 30, unit: ml, note: Cold }
    - { name: water, amount: 270, unit: ml }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Put the tea in a mug, in an infuser if it is loose, and pour on the water while it is still at a rolling boil.
    - Leave it a full 4 minutes, then stir once and take out the tea.
    - Add the milk a little at a time, stopping at the color of a copper penny, and stir in the sugar.
  servingTip: It goes with buttered toast and marmalade, or a fried breakfast.
  info: The blend, usually Assam, Ceylon and Kenyan teas, is built to be drunk with milk and tastes rough without it. When you brew in the mug the milk must go in last, or it cools the water and the tea stays weak.
  illustrationSpec:
    colors: ['#D09A62', '#B5763C']
    texture: creamy
    effects: [steam]

- id: earl-grey-tea
  name: Earl Grey Tea
  sourceId: traditional
  tags: [Leaf tea, Classic, Citrus, Hot]
  glass: Teacup
  servings: 2
  prepMinutes: 7
  ingredients:
    - { name: Earl Grey tea, amount: 1, unit: tbsp }
    - { name: water, amount: 450, unit: ml }
    - { name: lemon, amount: 2, unit: slice, note: 'Thin, to serve', isOptional: true }
  steps:
    - Rinse a teapot with hot water from the tap, and spoon in the Earl Grey.
    - Add the water at 95°C (205°F) and put the lid on quickly to hold in the bergamot.
    - After 3 minutes, strain all of it into cups, so that none is left to stew.
    - Float a lemon slice in each without squeezing it.
  servingTip: Pour it at four o'clock with cucumber sandwiches or madeleines.
  info: The scent comes from the peel of bergamot, a sour citrus grown mostly in Calabria. The oil fades within months of opening, so buy small tins. Take lemon or milk but not both, as together they curdle.
  illustrationSpec:
    colors: ['#D6832F', '#A64E17']
    texture: clear
    garnishes: [lemon-wheel]
    effects: [steam]

- id: darjeeling-tea
  name: Darjeeling Tea
  sourceId: traditional
  tags: [Leaf tea, Floral, Hot]
  glass: Teacup
  servings: 2
  prepMinutes: 9
  ingredients:
    - { name: Darjeeling tea, amount: 5, unit: g }
    - { name: water, amount: 420, unit: ml }
  steps:
    - Heat the water to 85°C (185°F) for greenish first-flush leaves, or to 92°C (198°F) for the darker summer harvest.
    - Pour it over the Darjeeling, loose in a warm pot so that the leaves can open.
    - Start tasting at 2 minutes, and strain as soon as you feel a slight dryness on your tongue.
  servingTip: Drink it without milk, beside nothing stronger than a plain scone.
  info: Grown on steep Himalayan slopes in West Bengal, Darjeeling is much lighter than other black teas. The spring picking is green and flowery, while the second flush has the muscat grape flavor it is famous for.
  illustrationSpec:
    colors: ['#EDBB58', '#D68F2C']
    texture: clear
    effects: [steam]

- id: lapsang-souchong
  name: Lapsang Souchong
  aliases: [Smoked Tea]
  sourceId: traditional
  tags: [Leaf tea, Smoky, Hot, Fall]
  glass: Teacup
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: lapsang souchong, amount: 2, unit: tsp }
    - { name: water, amount: 240, unit: ml }
  steps:
    - Put the lapsang souchong in a glass or porcelain pot. Clay and plastic will smell of it for weeks.
    - Boil the water, pour it on and steep for 3 minutes.
    - Strain into a cup and let it cool slightly, which is when the sweetness comes out from behind the smoke.
  servingTip: Try it with sharp Cheddar and oatcakes or a smoked salmon sandwich.
  info: These leaves from China's Wuyi Mountains are dried over pinewood fires. The cup is much gentler than the campfire smell of the tin, but if it is still too much, mix the leaves half and half with plain black tea.
  illustrationSpec:
    colors: ['#BC6226', '#7E3212']
    texture: clear
    effects: [steam]

- id: green-tea
  name: Green Tea
  sourceId: traditional
  tags: [Leaf tea, Green, Classic, Hot]
  glass: Glass mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: green tea, amount: 2, unit: tsp }
    - { name: water, amount: 250, unit: ml }
  steps:
    - Boil the water, pour it into the empty mug and wait 3 minutes, by which time it will be near 80°C (175°F).
    - Lower in the green tea in a roomy infuser and steep, uncovered, for 2 minutes.
    - Lift it out while the tea is still pale yellow-green, and keep the leaves for another cup.
  servingTip: It is a clean finish to a meal of rice and fish or stir-fried vegetables.
  info: People who find green tea bitter have usually had it made with boiling water. Cooler water draws out the sweet, nutty flavors and leaves most of the harshness in the leaf.
  illustrationSpec:
    colors: ['#E3E39A', '#C2C85E']
    texture: clear
    effects: [steam]

- id: sencha
  name: Sencha
  aliases: [Japanese Green Tea]
  sourceId: traditional
  tags: [Leaf tea, Green, Hot]
  glass: Tea bowl
  servings: 2
  prepMinutes: 7
  ingredients:
    - { name: sencha, amount: 6, unit: g }
    - { name: water, amount: 240, unit: ml }
  steps:
    - Boil the water and share it among the cups. In about 2 minutes it will have warmed them and dropped to 70°C (160°F).
    - Put the sencha in a small teapot, empty the cups into it and leave it still for 1 minute.
    - Pour a little into each cup in turn, going back and forth so that all are equally strong.
    - Shake out the last drops, which are the richest, and leave the lid ajar.
  servingTip: Offer a red bean sweet first, then brew the same leaves again with hotter water for a few seconds.
  info: Japan steams its green tea, where China mostly pan-fires it, and that keeps a taste of fresh grass and the sea. Deep-steamed fukamushi sencha is cloudier and needs only half the time.
  illustrationSpec:
    colors: ['#D3DF7E', '#A7C04A']
    texture: clear
    effects: [steam]

- id: gyokuro
  name: Gyokuro
  sourceId: traditional
  tags: [Leaf tea, Green, Savory, Hot]
  glass: Tea bowl
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: gyokuro, amount: 8, unit: g }
    - { name: water, amount: 100, unit: ml, note: Soft or filtered }
  steps:
    - Boil the water, then pass it from cup to cup until it has fallen to 50°C (120°F), when the cup feels only warm in your hand.
    - Spread the gyokuro in your smallest pot and pour the water around the edge until the leaves are just covered.
    - Wait 2 minutes without swirling.
    - Drain it drop by drop into tiny cups. There will be only a few sips each.
  servingTip: Hold each sip on your tongue; after three infusions, the tender leaves can be eaten with a dash of ponzu.
  info: The bushes are shaded for about three weeks before picking, which makes the leaves sweet and intensely savory. The first taste is closer to broth than to tea, and it is high in caffeine for its size.
  illustrationSpec:
    colors: ['#CFE29A', '#9CC262']
    texture: cloudy

- id: genmaicha
  name: Genmaicha
  aliases: [Brown Rice Tea]
  sourceId: traditional
  tags: [Leaf tea, Nutty, Green, Hot]
  glass: Tea bowl
  servings: 2
  prepMinutes: 5
  ingredients:
    - { name: genmaicha, amount: 4, unit: tsp }
    - { name: water, amount: 360, unit: ml }
  steps:
    - Turn the package over a few times to mix the rice back through the leaves, then measure the genmaicha into a pot.
    - Pour on the water at 90°C (195°F), hotter than for most green tea, to wake up the toasted grain.
    - Steep for just 45 seconds and pour off every drop.
  servingTip: Drink it with rice crackers, or pour it over leftover rice and salmon to make ochazuke.
  info: Roasted rice once made expensive leaves go further, and it stayed for its warm, cereal flavor. The white pieces that look like popcorn are grains of rice that burst in the roaster.
  illustrationSpec:
    colors: ['#E6DC86', '#CBBB50']
    texture: clear
    effects: [steam]

- id: longjing
  name: Longjing
  aliases: [Dragon Well]
  sourceId: traditional
  tags: [Leaf tea, Green, Nutty, Hot]
  glass: Highball
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: Longjing tea, amount: 3, unit: g }
    - { name: water, amount: 220, unit: ml, note: Plus more for refills }
  steps:
    - Heat the water to 80°C (175°F). Drop the Longjing into a tall heatproof glass and add enough water to cover it.
    - Roll the glass around for 30 seconds and smell the leaves.
    - Pour in the rest from a height, so that they tumble, and wait 2 minutes as they stand upright and begin to sink.
    - Drink straight from the glass, blowing stray leaves aside, and refill it when a third is left.
  servingTip: Keep it at your elbow through a morning's work, with a dish of pumpkin seeds.
  info: Hangzhou's famous tea is pressed flat against a hot wok, which gives it a flavor of chestnuts and young beans. Leave the glass uncovered, since trapped steam stews the leaves and turns them yellow.
  illustrationSpec:
    colors: ['#EDEEB4', '#BFCF70']
    texture: clear
    effects: [steam]

- id: jasmine-tea
  name: Jasmine Tea
  sourceId: traditional
  tags: [Leaf tea, Floral, Hot, Classic]
  glass: Tea bowl
  servings: 3
  prepMinutes: 8
  ingredients:
    - { name: jasmine tea, amount: 6, unit: g, note: Pearls or loose leaf }
    - { name: water, amount: 500, unit: ml }
  steps:
    - Warm a teapot, empty it and shut the jasmine tea inside for a moment, so that the heat releases its scent.
    - Add the water at 85°C (185°F).
    - Give loose leaves 2 minutes, or pearls about 4 minutes, until they have mostly unrolled.
    - Strain into small cups.
  servingTip: It is the classic pot for dim sum, where it cuts through fried dumplings and pork buns.
  info: The leaves are heaped with fresh jasmine buds that open at night, and the spent flowers are then sifted out. A bag full of petals is therefore no sign of quality, and the finest grades often have none.
  illustrationSpec:
    colors: ['#F2E39C', '#DFC662']
    texture: clear
    effects: [steam]

- id: silver-needle-white-tea
  name: Silver Needle White Tea
  aliases: [Baihao Yinzhen, White Tea]
  sourceId: traditional
  tags: [Leaf tea, Floral, Hot]
  glass: Tea glass
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: white tea, amount: 4, unit: g, note: Silver needle buds }
    - { name: water, amount: 200, unit: ml, note: Filtered }
  steps:
    - Weigh the white tea into a glass pot. The buds are so light that it will look like too much.
    - Pour the water, at 85°C (185°F), down the wall of the pot and press any dry buds under.
    - Cover for 5 minutes, then strain. Judge it by taste, since it never gets darker than straw.
  servingTip: Drink it on its own, away from meals, as almost any food will drown it out.
  info: Made in Fujian from unopened buds that are only withered and dried, it tastes of melon and fresh hay. The shimmer in the cup is fine down from the buds, and the same down makes them slow to steep.
  illustrationSpec:
    colors: ['#F8F1CC', '#EDDD9C']
    texture: clear
    effects: [steam]

- id: gongfu-oolong
  name: Gongfu Oolong
  aliases: [Oolong Tea, Gongfu Cha]
  sourceId: traditional
  tags: [Leaf tea, Floral, Regional, Hot]
  glass: Tea bowl
  servings: 3
  prepMinutes: 20
  ingredients:
    - { name: oolong tea, amount: 8, unit: g, note: 'Rolled, such as tieguanyin' }
    - { name: water, amount: 750, unit: ml }
  steps:
    - Bring the water to a boil and keep it hot. Scald a gaiwan or tiny teapot, a pitcher and the cups.
    - Cover the bottom of the gaiwan with the oolong, fill it with water and pour that rinse away.
    - Refill, stopping below the flared rim that you will hold, and steep for 30 seconds.
    - Set the lid askew, drain completely into the pitcher and share it among the cups.
    - Repeat about five times, steeping a little longer each round, until the opened leaves fill the bowl and the flavor fades.
  servingTip: Smell the underside of the lid and your empty cup between rounds, where the aroma is strongest.
  info: Gongfu means skill gained by practice. A lot of leaf and very short steeps show one tea in stages, from flowery to buttery to sweet and mineral. Rehearse the pour with cold water to spare your fingers.
  illustrationSpec:
    colors: ['#EFD672', '#D9AE3C']
    texture: clear
    effects: [steam]

- id: pu-erh-tea
  name: Pu-erh Tea
  aliases: [Bo Lei]
  sourceId: traditional
  tags: [Leaf tea, Fermented, Hot, After dinner]
  glass: Tea bowl
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: pu-erh tea, amount: 7, unit: g, note: Ripe (shou) }
    - { name: water, amount: 650, unit: ml }
  steps:
    - Pry the pu-erh from the edge of its cake in flakes, with the pick pointing away from your hand, and put it in a small pot.
    - Boil the water. Cover the leaves for 10 seconds and discard the liquid, which washes and loosens them.
    - Cover them again, steep for 20 seconds and strain when the tea is a clear garnet red.
    - Continue with the rest of the water, back at a boil each time, letting the color tell you when to pour.
  servingTip: Bring it out after roast duck or any other rich meal.
  info: Ripe pu-erh from Yunnan is fermented in damp heaps and tastes of earth, wood and dates, with hardly any astringency. It should smell like a forest floor; a fishy or moldy cake has been badly made or stored.
  illustrationSpec:
    colors: ['#8F3418', '#45150B']
    texture: clear
    effects: [steam]

- id: honey-lemon-tea
  name: Honey Lemon Tea
  sourceId: traditional
  tags: [Leaf tea, Citrus, Hot, Winter]
  glass: Glass mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: black tea, amount: 1, unit: tsp }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: water, amount: 260, unit: ml }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Boil the water and steep the black tea in it for only 2 minutes, since lemon makes strong tea taste harsh.
    - Remove the leaves and stir in the honey until it has left the spoon.
    - Add the lemon juice and watch the tea turn several shades lighter.
    - Slip in the lemon slice just before drinking.
  servingTip: Fill a thermos with it for a cold walk, but leave out the slice, whose pith turns bitter as it sits.
  info: Equal spoonfuls of honey and juice are a good balance to start from. Honey in any form, even in a hot drink, is unsafe for babies under a year old.
  illustrationSpec:
    colors: ['#F0B445', '#D4801F']
    texture: clear
    garnishes: [lemon-wheel]
    effects: [steam]

- id: hojicha
  name: Hojicha
  aliases: [Roasted Green Tea]
  sourceId: traditional
  tags: [Leaf tea, Nutty, Hot, After dinner]
  glass: Tea bowl
  servings: 2
  prepMinutes: 6
  ingredients:
    - { name: hojicha, amount: 8, unit: g }
    - { name: water, amount: 380, unit: ml }
  steps:
    - If the package has been open a while, freshen the hojicha in a dry pan over low heat for 1 minute.
    - Tip it into a teapot and pour the water on all at once, fully boiling.
    - Steep for 30 seconds, then strain into thick cups that you can hold while they are hot.
  servingTip: In Japan it often ends the evening meal, and it is very good with a roasted sweet potato.
  info: Roasting turns green tea brown and trades its grassiness for toast and caramel. It is the hardest Japanese tea to get wrong, and the kind made from stems is sweetest.
  illustrationSpec:
    colors: ['#C98443', '#975020']
    texture: clear
    effects: [steam]

- id: ceylon-tea
  name: Ceylon Tea
  sourceId: traditional
  tags: [Leaf tea, Hot, Classic]
  glass: Teacup
  servings: 4
  prepMinutes: 9
  ingredients:
    - { name: Ceylon tea, amount: 10, unit: g }
    - { name: water, amount: 850, unit: ml }
    - { name: jaggery, amount: 20, unit: g, note: 'In small pieces, to serve', isOptional: true }
  steps:
    - Set a warmed pot next to the kettle, add the Ceylon tea and pour in the water as it boils.
    - Cover the pot with a cozy for 3 minutes, stirring once partway. Long, wiry leaves can take a little longer.
    - Strain into cups, where it should be bright copper with a golden edge, and put a piece of jaggery on each saucer.
  servingTip: Nibble the jaggery between sips, as Sri Lankans do with their plain tea.
  info: Altitude decides the character of Sri Lanka's teas. Nuwara Eliya, from the highest gardens, is pale and citrusy, Uva has a hint of wintergreen, and lowland Ruhuna is dark enough for milk.
  illustrationSpec:
    colors: ['#D9762A', '#A63F14']
    texture: clear
    effects: [steam]

- id: osmanthus-oolong
  name: Osmanthus Oolong
  aliases: [Guihua Oolong]
  sourceId: traditional
  tags: [Leaf tea, Floral, Hot, Fall]
  glass: Tea glass
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: oolong tea, amount: 6, unit: g, note: Lightly oxidized }
    - { name: dried osmanthus, amount: 1.5, unit: tsp }
    - { name: water, amount: 400, unit: ml }
  steps:
    - Heat the water to 92°C (198°F), pour it over the oolong and give the leaves 1 minute to loosen.
    - Add all but a pinch of the osmanthus and steep for 2 minutes more.
    - Pour through a fine strainer and float the remaining blossoms on the tea.
  servingTip: Osmanthus blooms around the Mid-Autumn Festival, so this is the tea to have with mooncakes.
  info: The tiny golden flowers smell of ripe apricots and make the tea seem sweet without any sugar. Buy them bright yellow or orange, since brown ones have lost their scent.
  illustrationSpec:
    colors: ['#F5D777', '#E3AE3A']
    texture: clear
    effects: [steam]
