- id: strawberry-banana-smoothie
  name: Strawberry Banana Smoothie
  sourceId: traditional
  tags: [Classic, Berry, Yogurt, Breakfast, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 5
  ingredients:
    - { name: strawberries, amount: 250, unit: g, note: Frozen }
    - { name: banana, amount: 120, unit: g, note: 'Ripe, peeled' }
    - { name: milk, amount: 240, unit: ml }
    - { name: yogurt, amount: 120, unit: g }
    - { name: honey, amount: 2, unit: tsp, isOptional: true }
    - { name: strawberries, amount: 2, unit: piece, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Put the milk and yogurt in the blender first, so that the blades turn freely, then add the banana and the frozen strawberries.
    - Pulse to break up the berries, then blend on high for about 45 seconds, until a steady whirlpool forms and no red chunks pass by.
    - Taste, and blend in the honey if the berries were sharp.
    - Pour into tumblers and press a notched fresh strawberry onto each rim.
  servingTip: Drink it within ten minutes, while it is still thick; with buttered toast it makes a whole breakfast.
  info: The banana supplies the body and most of the sweetness, so choose one with brown freckles. If your strawberries are fresh, freeze the banana instead, because ice would thin the flavor.
  illustrationSpec:
    colors: ['#F8BCC3', '#F296A3']
    texture: speckled
    garnishes: [strawberry]
    effects: [straw]

- id: strawberry-smoothie
  name: Strawberry Smoothie
  sourceId: traditional
  tags: [Berry, Classic, Yogurt, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: strawberries, amount: 180, unit: g, note: 'Ripe, hulled and quartered' }
    - { name: yogurt, amount: 100, unit: g }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: ice, amount: 60, unit: g }
    - { name: strawberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Toss the quartered strawberries with the sugar and lemon juice right in the blender jar.
    - Leave them for 10 minutes, until they glisten and sit in a pool of red syrup.
    - Add the yogurt and ice and blend for 40 seconds, or until the rattling stops.
    - Pour into a tall glass, slit the whole strawberry from its tip and slide it onto the rim.
  servingTip: Make it on the day you come home from the market, with the berries that got squashed on the way.
  info: A short rest in sugar draws out enough juice that no milk is needed, so this tastes of strawberries and little else. Frozen berries work too if you let them half thaw and leave out the ice.
  illustrationSpec:
    colors: ['#F79AA8', '#EC6479']
    texture: speckled
    garnishes: [strawberry]
    effects: [straw]

- id: mixed-berry-smoothie
  name: Mixed Berry Smoothie
  sourceId: traditional
  tags: [Berry, Classic, Breakfast, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: mixed berries, amount: 150, unit: g, note: Frozen }
    - { name: apple juice, amount: 150, unit: ml }
    - { name: Greek yogurt, amount: 60, unit: g }
    - { name: banana, amount: 60, unit: g, note: Peeled }
    - { name: blackberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the apple juice over the mixed berries in the blender and wait 2 minutes for the frozen clumps to loosen.
    - Add the yogurt and banana, start on low, and work up to full speed.
    - Keep going for a full 60 seconds, which grinds the seeds much finer than a quick spin does.
    - Pour into a jar and rest the blackberries on top.
  servingTip: Screw a lid on the jar and it will survive a half-hour commute; shake it before you open it.
  info: Bagged berry mixes run tart, and apple juice rounds them out better than milk does. A mix heavy in blueberries gives a deep purple glass, while one heavy in strawberries comes out rose red.
  illustrationSpec:
    colors: ['#B9568F', '#862F6E']
    texture: speckled
    garnishes: [blackberry]
    effects: [straw]

- id: blueberry-smoothie
  name: Blueberry Smoothie
  sourceId: traditional
  tags: [Berry, Classic, Yogurt, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: blueberries, amount: 160, unit: g, note: Frozen }
    - { name: milk, amount: 150, unit: ml }
    - { name: yogurt, amount: 80, unit: g }
    - { name: maple syrup, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 2, unit: tsp }
    - { name: blueberries, amount: 3, unit: piece, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Blend the milk, yogurt, maple syrup and frozen blueberries for 1 minute, until the skins are no more than fine specks.
    - With the motor on low, add the lemon juice through the lid and watch the color brighten from slate to violet.
    - Pour at once and top with the fresh blueberries.
  servingTip: Do not let it stand, since blended blueberries can set into a soft jelly within a quarter of an hour.
  info: Blueberries are low in acid and taste flat without a little lemon. The small wild ones sold frozen have more skin for their size, which means more color and more flavor.
  illustrationSpec:
    colors: ['#9C7BC4', '#6B489E']
    texture: speckled
    garnishes: [blueberry]
    effects: [straw]

- id: peach-melba-smoothie
  name: Peach Melba Smoothie
  aliases: [Raspberry Peach Smoothie]
  sourceId: traditional
  tags: [Berry, Fruity, Yogurt, Brunch]
  glass: Highball
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: peaches, amount: 300, unit: g, note: Frozen slices }
    - { name: raspberries, amount: 125, unit: g, note: Fresh or thawed }
    - { name: yogurt, amount: 150, unit: g }
    - { name: milk, amount: 180, unit: ml }
    - { name: honey, amount: 2, unit: tbsp }
    - { name: vanilla extract, amount: 1, unit: tsp }
  steps:
    - Set a few raspberries aside. Mash the rest with half the honey and rub them through a sieve to make a seedless sauce.
    - Blend the milk, yogurt, vanilla, peaches and remaining honey for 50 seconds, until thick enough to mound.
    - Divide the sauce between the glasses, then ladle the peach mixture gently over it.
    - Drag a skewer up the inside of each glass to raise red streaks, and finish with the saved raspberries.
  servingTip: Hand out long spoons so that everyone can pull the sharp sauce up through the peach.
  info: Escoffier created his dessert of peaches, vanilla ice cream and raspberry sauce for the soprano Nellie Melba. Keeping the two fruits apart matters here, because raspberry drowns peach once they are blended together.
  illustrationSpec:
    colors: ['#FDD5A0', '#FBC183', '#DC3558']
    isLayered: true
    texture: creamy
    garnishes: [raspberry]
    effects: [straw]

- id: blackberry-apple-smoothie
  name: Blackberry Apple Smoothie
  sourceId: original
  tags: [Berry, Fall, Yogurt]
  glass: Tumbler
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: blackberries, amount: 140, unit: g, note: Fresh or thawed }
    - { name: applesauce, amount: 90, unit: g, note: Chilled }
    - { name: apple juice, amount: 60, unit: ml }
    - { name: Greek yogurt, amount: 70, unit: g }
    - { name: ice, amount: 50, unit: g }
    - { name: apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pulse the blackberries with the apple juice just until they collapse, leaving the seeds whole.
    - Push the purée through a sieve, rinse the seeds out of the blender and pour the purée back in.
    - Add the applesauce, yogurt and ice and blend for 30 seconds, until evenly purple.
    - Serve in a tumbler with the apple slice on the rim.
  servingTip: An oat cookie on the side turns it into a crumble you can drink.
  info: Blackberry seeds are large and woody, and sieving them out is worth the extra dish. Applesauce gives the mellow, cooked-apple taste of a pie without the pulpiness of raw fruit.
  illustrationSpec:
    colors: ['#A2508A', '#6E2663']
    texture: creamy
    garnishes: [apple]
    effects: [straw]

- id: acai-smoothie
  name: Açaí Smoothie
  sourceId: traditional
  tags: [Berry, Plant-based, Frozen, Breakfast]
  glass: Jar
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: açaí purée, amount: 100, unit: g, note: 'Frozen, unsweetened' }
    - { name: banana, amount: 120, unit: g, note: Peeled }
    - { name: strawberries, amount: 60, unit: g, note: Frozen }
    - { name: apple juice, amount: 150, unit: ml }
    - { name: granola, amount: 2, unit: tbsp, note: To top, isOptional: true }
  steps:
    - Hold the sealed açaí packet under the tap for 10 seconds, then snap it into pieces before you cut it open.
    - Save a slice of the banana and put the rest in the blender with the apple juice, strawberries and açaí.
    - Blend at medium speed for 30 seconds. Stop while it is still frosty, since açaí turns thin as soon as it warms.
    - Pour into a jar and add the granola and the banana slice.
  servingTip: Cut the juice by half and it is stiff enough to eat from a bowl, as it is on the beaches of Rio.
  info: This Amazon palm fruit has almost no sugar and an earthy taste that hints at cocoa, so it leans on the banana. Some packets come sweetened with guaraná syrup, which contains caffeine.
  illustrationSpec:
    colors: ['#7A3A72', '#4A1B4C']
    texture: frozen
    dusting: oats
    garnishes: [banana]
    effects: [straw]

- id: cherry-almond-smoothie
  name: Cherry Almond Smoothie
  sourceId: traditional
  tags: [Berry, Nutty, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: cherries, amount: 170, unit: g, note: 'Pitted, frozen' }
    - { name: almond milk, amount: 180, unit: ml }
    - { name: almond butter, amount: 1, unit: tbsp }
    - { name: almond extract, amount: 0.125, unit: tsp }
    - { name: maple syrup, amount: 1, unit: tsp, isOptional: true }
    - { name: almonds, amount: 1, unit: tsp, note: 'Sliced, to garnish', isOptional: true }
  steps:
    - Look through the cherries for stray pits, which turn up even in pitted bags, and keep a handsome one for the top.
    - Blend the almond milk, almond butter and extract for 10 seconds, before the cold fruit can stiffen the butter.
    - Add the cherries and blend for 50 seconds, until the skins are fine flecks. Sweeten with the maple syrup if needed.
    - Scatter the sliced almonds over the glass and add the saved cherry.
  servingTip: Have it in the middle of the afternoon with a square of dark chocolate.
  info: Cherries and almonds are close relatives, and a trace of almond extract makes the fruit taste more like itself. Measure it away from the blender, because a spill turns the drink into marzipan.
  illustrationSpec:
    colors: ['#B8506B', '#8A2444']
    texture: speckled
    dusting: nuts
    garnishes: [cherry]
    effects: [straw]

- id: cranberry-orange-smoothie
  name: Cranberry Orange Smoothie
  sourceId: traditional
  tags: [Berry, Citrus, Winter, Yogurt]
  glass: Collins
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: cranberries, amount: 60, unit: g, note: Frozen }
    - { name: orange, amount: 140, unit: g, note: Peeled weight }
    - { name: banana, amount: 70, unit: g, note: Sliced and frozen }
    - { name: yogurt, amount: 100, unit: g }
    - { name: maple syrup, amount: 1, unit: tbsp }
    - { name: orange, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Pull the orange into segments, discarding the seeds and the white core, and blend it with the yogurt until liquid.
    - Add the cranberries, banana and maple syrup and run on high for 75 seconds, as cranberry skins are slow to break down.
    - Taste it. It should be brisk, but add more syrup if it makes you wince.
    - Pour into a tall glass and hang the orange wheel on the edge.
  servingTip: It is a good use for the half bag of cranberries left over on the morning after Thanksgiving.
  info: Raw cranberries are sour and a little bitter, so a small handful flavors the whole glass. Dried ones are no substitute, but a big spoonful of cranberry sauce can replace both the berries and the syrup.
  illustrationSpec:
    colors: ['#F58A88', '#E04A5E']
    texture: speckled
    garnishes: [orange-wheel]
    effects: [straw]

- id: strawberry-kiwi-smoothie
  name: Strawberry Kiwi Smoothie
  sourceId: traditional
  tags: [Berry, Refreshing, Plant-based, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: strawberries, amount: 150, unit: g, note: Frozen }
    - { name: kiwi, amount: 90, unit: g, note: 'Ripe, peeled and quartered' }
    - { name: apple juice, amount: 120, unit: ml }
    - { name: agave syrup, amount: 2, unit: tsp }
    - { name: kiwi, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Blend the apple juice, agave and strawberries for 40 seconds, to a stiff red slush.
    - Drop in the kiwi quarters and run on low for only 10 seconds, so that the black seeds stay whole. Crushed, they taste peppery.
    - Pour into a highball glass and wedge the kiwi slice onto the rim.
  servingTip: Any that is left over freezes into very good ice pops.
  info: There is no yogurt here on purpose. Green kiwi has an enzyme that breaks down milk protein and turns a dairy smoothie bitter as it stands.
  illustrationSpec:
    colors: ['#F47C78', '#E24A52']
    texture: frozen
    garnishes: [kiwi]
    inclusions: [seeds]
    effects: [straw]

- id: pomegranate-berry-smoothie
  name: Pomegranate Berry Smoothie
  sourceId: traditional
  tags: [Berry, Plant-based, Frozen]
  glass: Wine glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: pomegranate juice, amount: 180, unit: ml, note: Chilled }
    - { name: strawberries, amount: 90, unit: g, note: Frozen }
    - { name: blueberries, amount: 60, unit: g, note: Frozen }
    - { name: dates, amount: 20, unit: g, note: 'Soft, pitted' }
    - { name: pomegranate seeds, amount: 1, unit: tbsp, note: To finish, isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Tear up the dates and blend them with the pomegranate juice for 30 seconds, until only tiny flecks remain.
    - Add the strawberries and blueberries and blend for 40 seconds more, to the texture of melting sorbet.
    - Pour into a large wine glass, fold in the pomegranate seeds and tuck the mint in at the side.
  servingTip: Bring a spoon for the seeds, and keep the glass well away from a white tablecloth.
  info: The tannin in pomegranate juice gives this a dry, almost winey finish that suits people who find most smoothies too sweet. Check the bottle, since many are mostly apple or grape juice.
  illustrationSpec:
    colors: ['#B02A52', '#741238']
    texture: frozen
    garnishes: [mint]
    inclusions: [pomegranate]

- id: strawberry-rhubarb-smoothie
  name: Strawberry Rhubarb Smoothie
  sourceId: original
  tags: [Berry, Yogurt, Brunch, Make ahead]
  glass: Jar
  servings: 2
  prepMinutes: 45
  ingredients:
    - { name: strawberries, amount: 220, unit: g, note: Frozen }
    - { name: rhubarb, amount: 180, unit: g, note: 'Stalks only, sliced' }
    - { name: yogurt, amount: 240, unit: g }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: graham crackers, amount: 10, unit: g, note: 'Crushed, to top', isOptional: true }
  steps:
    - Simmer the rhubarb, sugar and orange juice in a covered pan for 7 minutes, until the pieces fall into threads.
    - Spread the compote in a shallow dish and refrigerate it for 30 minutes.
    - Scrape it into the blender with all its syrup, add the yogurt and strawberries, and blend for 45 seconds.
    - Divide between jars and sprinkle with the graham cracker crumbs.
  servingTip: Stew the rhubarb up to three days early, and a spring brunch needs only a minute of blending.
  info: Cooking turns stringy, mouth-drying rhubarb into a silky purée that tastes like pie filling. Trim off and discard every bit of leaf, which is poisonous.
  illustrationSpec:
    colors: ['#F8B0B0', '#EE7C88']
    texture: creamy
    dusting: crumbs
    effects: [straw]

- id: raspberry-lychee-smoothie
  name: Raspberry Lychee Smoothie
  sourceId: original
  tags: [Berry, Floral, Yogurt, Brunch]
  glass: Wine glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: raspberries, amount: 90, unit: g, note: Frozen }
    - { name: lychees, amount: 150, unit: g, note: 'Peeled and pitted, or canned' }
    - { name: yogurt, amount: 90, unit: g }
    - { name: rose water, amount: 0.25, unit: tsp }
    - { name: dried rose petals, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Check that no piece of the shiny brown seed, which is not edible, is left inside the lychees.
    - Blend the lychees alone for 30 seconds. They will turn into all the liquid that the drink needs.
    - Hold back a raspberry, add the others with the yogurt and rose water, and blend for 30 seconds, until bright pink.
    - Pour into a stemmed glass and float the last raspberry and a few rose petals on top.
  servingTip: Put it on a breakfast-in-bed tray with an almond croissant.
  info: Rose, lychee and raspberry are the trio in Pierre Hermé's Ispahan macaron. Lychee already smells faintly of roses, so very little rose water is needed to bring that forward.
  illustrationSpec:
    colors: ['#F9A9C2', '#EC6494']
    texture: speckled
    dusting: rose-petals
    garnishes: [raspberry]

- id: blackcurrant-skyr-smoothie
  name: Blackcurrant Skyr Smoothie
  sourceId: original
  tags: [Berry, Yogurt, Protein, Breakfast]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: blackcurrants, amount: 70, unit: g, note: Frozen }
    - { name: skyr, amount: 120, unit: g }
    - { name: pear, amount: 90, unit: g, note: 'Very ripe, peeled and cored' }
    - { name: milk, amount: 120, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
  steps:
    - Rub any stalks off the blackcurrants while they are still frozen hard.
    - Blend the milk, honey, pear and currants for 1 minute, until inky and free of large pieces of skin.
    - Spoon in the skyr and pulse only until the white streaks vanish, which keeps it thick.
  servingTip: Serve it the Nordic way, with rye crispbread, butter and a slice of mild cheese.
  info: Icelandic skyr is dense and nearly fat-free, and it stands up to the musky sharpness of blackcurrants. Both are sour, so do not cut back on the pear or the honey.
  illustrationSpec:
    colors: ['#B868A8', '#8A357F']
    texture: speckled
    effects: [straw]

- id: concord-grape-smoothie
  name: Concord Grape Smoothie
  sourceId: original
  tags: [Fruity, Berry, Kid-friendly, Fall]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: grape juice, amount: 120, unit: ml, note: 'Concord, chilled' }
    - { name: grapes, amount: 170, unit: g, note: 'Black seedless, frozen' }
    - { name: Greek yogurt, amount: 90, unit: g }
    - { name: lemon juice, amount: 2, unit: tsp }
  steps:
    - Thread a few of the frozen grapes onto a cocktail pick and return it to the freezer.
    - Blend the other grapes with the grape juice and lemon juice for 70 seconds, until no curls of skin cling to the jar.
    - Add the yogurt and blend for 10 seconds, until the dark slush turns lilac.
    - Pour, and lay the pick of grapes across the glass.
  servingTip: Serve it after school with peanut butter crackers. Leave off the pick for young children, who can choke on whole grapes.
  info: Fresh Concords are full of seeds and in season for only a few weeks, so the bottled juice supplies their jammy perfume and table grapes supply the body. Freeze the grapes the night before, off their stems.
  illustrationSpec:
    colors: ['#A877BC', '#74408F']
    texture: speckled
    garnishes: [grape]
    effects: [straw]
