- id: lemon-water
  name: Lemon Water
  sourceId: traditional
  tags: [Infused water, Citrus, Classic, Breakfast, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: lemon, amount: 3, unit: slice, note: Thin wheels }
    - { name: water, amount: 300, unit: ml, note: Cold }
    - { name: ice, unit: to_taste, isOptional: true }
  steps:
    - Scrub the lemon before slicing it, and poke the seeds out of the wheels.
    - Put the wheels in a glass and press their rinds once with a spoon to release the oil.
    - Add the lemon juice, water and a few ice cubes, stir and let it stand for 2 minutes.
  servingTip: On a cold morning, leave out the ice and make it with water as warm as tea.
  info: Juice supplies the tartness and peel the fragrance, which is why this uses both. If you carry it around in a bottle, take the wheels out after an hour or two, before the pith turns it bitter.
  illustrationSpec:
    colors: ['#FBF9DF', '#F5EFB5']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [lemon]

- id: cucumber-mint-water
  name: Cucumber Mint Water
  aliases: [Spa Water]
  sourceId: traditional
  tags: [Infused water, Refreshing, Herbal, Summer, Plant-based]
  glass: Pitcher
  servings: 6
  prepMinutes: 65
  ingredients:
    - { name: cucumber, amount: 200, unit: g }
    - { name: mint, amount: 10, unit: g, note: Whole sprigs }
    - { name: water, amount: 1500, unit: ml, note: Cold }
    - { name: lime, amount: 4, unit: slice, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Wash the cucumber and slice it as thinly as you can, so that more of it meets the water.
    - Clap the mint sprigs between your hands and drop them into a pitcher with the cucumber.
    - Pour in the water, cover and refrigerate for 1 hour.
    - Add the ice and the lime slices just before you serve it.
  servingTip: Leave the pitcher where people pass by on a hot day, and refill it once when it is half empty.
  info: Cucumber gives water a cool, melon-like taste faster than almost any fruit. Keeping the mint on its stems stops loose leaves from landing in every glass. Start fresh after a day, when the slices go limp.
  illustrationSpec:
    colors: ['#EEF8E8', '#D2EDCB']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [cucumber, mint, lime]

- id: strawberry-basil-water
  name: Strawberry Basil Water
  sourceId: traditional
  tags: [Infused water, Berry, Herbal, Summer, Kid-friendly]
  glass: Jar
  servings: 4
  prepMinutes: 125
  ingredients:
    - { name: strawberries, amount: 250, unit: g, note: Ripe }
    - { name: basil, amount: 6, unit: g, note: Leaves }
    - { name: water, amount: 1200, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Hull and slice the strawberries, and squash the softest few against the bottom of a pitcher.
    - Add the other slices and the water and refrigerate for 90 minutes, until it blushes pink.
    - Tear most of the basil leaves in half, push them under and chill for another 30 minutes.
    - Pour into jars of ice with some of the fruit, and top with the remaining basil.
  servingTip: Pack it for a picnic with tomato and mozzarella sandwiches.
  info: It smells far sweeter than it is, which makes it a good step away from soda. The basil goes in late because its leaves blacken after a few hours in the cold.
  illustrationSpec:
    colors: ['#FDE6E4', '#F9BDBF']
    texture: clear
    ice: cubed
    garnishes: [basil]
    inclusions: [strawberry, basil]
    effects: [straw]

- id: apple-cinnamon-water
  name: Apple Cinnamon Water
  sourceId: traditional
  tags: [Infused water, Spiced, Fall, Make ahead, Kid-friendly]
  glass: Can glass
  servings: 4
  prepMinutes: 260
  ingredients:
    - { name: apple, amount: 300, unit: g, note: 'A fragrant kind, such as Honeycrisp' }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: water, amount: 1000, unit: ml, note: Cold }
    - { name: hot water, amount: 180, unit: ml, note: Just boiled }
    - { name: ice, unit: to_taste }
  steps:
    - Snap the cinnamon sticks into a mug, cover them with the hot water and steep for 15 minutes, until it turns amber.
    - Core the apples, slice them paper-thin and put them in a pitcher with the cold water.
    - Add the cinnamon with its liquid and refrigerate for 4 hours.
    - Serve over ice with a few apple slices in each glass.
  servingTip: Start it at bedtime for the next day's water bottle, and eat the spiced slices at the end.
  info: Bark gives up little to cold water, so the short hot steep does most of the work. Ground cinnamon is no substitute here; it floats at first and then turns slimy.
  illustrationSpec:
    colors: ['#FBF0D6', '#F0D29C']
    texture: clear
    ice: cubed
    garnishes: [cinnamon-stick]
    inclusions: [apple]

- id: citrus-rosemary-water
  name: Citrus Rosemary Water
  sourceId: original
  tags: [Infused water, Citrus, Herbal, Winter, Plant-based]
  glass: Pitcher
  servings: 6
  prepMinutes: 130
  ingredients:
    - { name: orange, amount: 250, unit: g }
    - { name: grapefruit, amount: 200, unit: g }
    - { name: rosemary, amount: 4, unit: g, note: 'Sprigs, plus one to garnish' }
    - { name: water, amount: 1500, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Scrub the orange and slice it with the peel on. Cut all of the peel and pith from the grapefruit before slicing it.
    - Roll the rosemary under a glass until it smells of pine, and put it in a pitcher with the fruit and water.
    - Refrigerate for 2 hours, then pull out the rosemary before it dominates.
    - Fill up with ice and stand a fresh sprig in the pitcher.
  servingTip: Use it as the table water for a roast chicken dinner.
  info: Dry and a little resinous, this is an infused water that holds its own beside food. Anyone whose medicine rules out grapefruit can have it with blood orange instead.
  illustrationSpec:
    colors: ['#FEF0DC', '#FCD3B0']
    texture: clear
    ice: cubed
    garnishes: [rosemary]
    inclusions: [orange, grapefruit]

- id: pineapple-core-water
  name: Pineapple Core Water
  sourceId: traditional
  tags: [Infused water, Tropical, Make ahead, Plant-based]
  glass: Highball
  servings: 4
  prepMinutes: 180
  ingredients:
    - { name: pineapple, amount: 400, unit: g, note: 'Core and trimmings, plus chunks to serve' }
    - { name: ginger, amount: 15, unit: g, note: Sliced }
    - { name: water, amount: 1200, unit: ml }
    - { name: brown sugar, amount: 1, unit: tbsp, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Chop the pineapple core and trimmings small. Include the skin only if you scrubbed the fruit before cutting it.
    - Simmer with the ginger and water, partly covered, for 25 minutes, until the liquid is golden.
    - Stir in the brown sugar if you want it, cool for 30 minutes and strain, pressing on the solids.
    - Chill for 2 hours and serve over ice with a few fresh chunks.
  servingTip: Make it whenever you cut up a pineapple, and pour it that evening with tacos al pastor.
  info: Thrifty cooks across Latin America and the Caribbean boil pineapple scraps for a drink. The core is too woody to eat but full of flavor, and cores can be saved up in the freezer.
  illustrationSpec:
    colors: ['#FCF3BC', '#F5DC78']
    texture: clear
    ice: cubed
    garnishes: [pineapple]
    inclusions: [pineapple]

- id: blueberry-lavender-water
  name: Blueberry Lavender Water
  sourceId: original
  tags: [Infused water, Floral, Berry, Plant-based]
  glass: Wine glass
  servings: 4
  prepMinutes: 125
  ingredients:
    - { name: blueberries, amount: 180, unit: g, note: Frozen }
    - { name: dried lavender, amount: 1, unit: tsp, note: Culinary grade }
    - { name: lemon juice, amount: 2, unit: tsp }
    - { name: water, amount: 1000, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Put the blueberries in a pitcher with the water, and hang the lavender in it in a tea infuser.
    - Refrigerate for 1 hour, then lift out the lavender and press some of the thawed berries against the side.
    - Chill for 1 hour more and stir in the lemon juice, which brightens the color from gray-blue to lilac.
    - Pour over ice, letting a few berries tumble into each glass.
  servingTip: Stemmed glasses and a plate of shortbread make it fit for a garden party.
  info: Freezing splits a blueberry's skin, so frozen ones flavor the water while whole fresh ones do almost nothing. Be strict about the lavender's hour, after which it starts to taste like soap.
  illustrationSpec:
    colors: ['#E9DAF3', '#C3A0DC']
    texture: clear
    ice: cubed
    garnishes: [blueberry]
    inclusions: [blueberry]

- id: jeera-water
  name: Jeera Water
  aliases: [Cumin Water]
  sourceId: traditional
  tags: [Infused water, Hot, Spiced, Regional, Plant-based]
  glass: Tea glass
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: cumin seeds, amount: 1.5, unit: tsp }
    - { name: water, amount: 480, unit: ml }
    - { name: lemon, amount: 2, unit: piece, note: 'Wedges, to serve', isOptional: true }
  steps:
    - Toast the cumin seeds in a dry saucepan over medium heat for 1 minute, until a shade darker and nutty.
    - Stand back and pour in the water, which will spit, then boil gently for 5 minutes.
    - Cover and rest off the heat for 5 minutes, until the seeds sink and the water is clear gold.
    - Strain into glasses and offer a lemon wedge with each.
  servingTip: Serve it warm throughout a rice meal, in place of plain water.
  info: In Kerala it is called jeeraka vellam, and homes and small restaurants keep a pot of it all day. It should be light and toasty, so start again if the seeds scorch.
  illustrationSpec:
    colors: ['#F4DC8A', '#DDB04A']
    texture: clear
    garnishes: [lemon-wedge]
    effects: [steam]

- id: coriander-seed-water
  name: Coriander Seed Water
  sourceId: traditional
  tags: [Infused water, Spiced, Regional, Make ahead, Plant-based]
  glass: Rocks
  servings: 2
  prepMinutes: 485
  ingredients:
    - { name: coriander seeds, amount: 1.5, unit: tbsp }
    - { name: water, amount: 480, unit: ml }
    - { name: rock sugar, amount: 8, unit: g, note: Crushed, isOptional: true }
    - { name: lime, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Crack the coriander seeds in a mortar until each has split, stopping well short of a powder.
    - Stir them into the water in a jar, with the rock sugar if you like, and cover.
    - Refrigerate for 8 hours, until the water is the color of pale straw.
    - Pour through a tea strainer to catch the husks and add a lime wheel to each glass.
  servingTip: Soak it overnight and drink it first thing on a morning that promises to be hot.
  info: Known in Hindi as dhaniya pani, it tastes of orange peel and flowers and nothing like cilantro leaves. The cold soak keeps those light aromas, which boiling drives off.
  illustrationSpec:
    colors: ['#F7F1CD', '#E7DA9B']
    texture: clear
    garnishes: [lime-wheel]

- id: pandan-water
  name: Pandan Water
  sourceId: traditional
  tags: [Infused water, Herbal, Regional, Refreshing, Plant-based]
  glass: Collins
  servings: 4
  prepMinutes: 110
  ingredients:
    - { name: pandan leaves, amount: 40, unit: g, note: Fresh or thawed }
    - { name: water, amount: 1200, unit: ml }
    - { name: rock sugar, amount: 25, unit: g, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lemongrass, amount: 4, unit: piece, note: 'Thin stalks, to stir', isOptional: true }
  steps:
    - Rinse the pandan leaves along their center fold, scrunch them to bruise them and tie them in knots.
    - Bring the water to a boil, add the knots and simmer on low, covered, for 10 minutes.
    - Stir in the rock sugar off the heat and leave for 30 minutes, then remove the leaves.
    - Chill for 1 hour and pour over ice, with a lemongrass stalk as a stirrer.
  servingTip: Hand it to guests as they come in from the heat, or serve it with green papaya salad.
  info: Thailand's nam bai toey smells of jasmine rice and vanilla, and seems sweet even without sugar. The real thing is only faintly green; bright emerald versions have blended leaves or coloring in them.
  illustrationSpec:
    colors: ['#E6F2C6', '#BEDD8E']
    texture: clear
    ice: cubed
    garnishes: [lemongrass]

- id: basil-seed-water
  name: Basil Seed Water
  aliases: [Sabja Water]
  sourceId: traditional
  tags: [Infused water, Refreshing, Regional, Summer]
  glass: Highball
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: basil seeds, amount: 1, unit: tsp }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: honey, amount: 2, unit: tsp }
    - { name: water, amount: 270, unit: ml, note: At room temperature }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Dissolve the honey in the water, then sprinkle in the basil seeds while stirring so that they do not clump.
    - Wait 15 minutes, until every seed wears a thick, translucent gray coat.
    - Stir in the lime juice only now, since acid slows the swelling, and add the ice and lime wheel.
  servingTip: Use a wide straw and swirl the glass between sips to keep the seeds afloat.
  info: The seeds have almost no flavor and are loved from Iran to Thailand for their texture, slippery outside and crisp within. Let them swell fully, as half-soaked seeds are a choking hazard, and do not give them to small children.
  illustrationSpec:
    colors: ['#F6F7DF', '#E6EBBB']
    texture: clear
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [seeds]
    effects: [straw]

- id: peach-sage-water
  name: Peach Sage Water
  sourceId: original
  tags: [Infused water, Fruity, Herbal, Summer, Plant-based]
  glass: Tumbler
  servings: 4
  prepMinutes: 195
  ingredients:
    - { name: peach, amount: 320, unit: g, note: Very ripe }
    - { name: sage, amount: 3, unit: g, note: 'Leaves, plus more to garnish' }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: water, amount: 1000, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Slice the peaches over a pitcher to catch their drips, leaving the skins on and discarding the pits.
    - Rub the sage between your fingers, toss it with the peaches and lemon juice and leave for 10 minutes.
    - Add the water and refrigerate for 3 hours, stirring once along the way.
    - Serve over ice with some of the slices and a fresh sage leaf.
  servingTip: Carry it outside in late August with grilled corn and pork chops.
  info: Bruised, nearly overripe peaches are ideal, while hard ones give nothing at all. Sage adds a dry, tea-like finish, and the lemon keeps the slices from browning.
  illustrationSpec:
    colors: ['#FEEFD9', '#FBCD9F']
    texture: clear
    ice: cubed
    garnishes: [sage]
    inclusions: [peach]

- id: raspberry-lime-water
  name: Raspberry Lime Water
  sourceId: original
  tags: [Infused water, Sparkling, Berry, Kid-friendly, Plant-based]
  glass: Collins
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: raspberries, amount: 40, unit: g }
    - { name: lime, amount: 3, unit: slice, note: Thin wheels }
    - { name: soda water, amount: 210, unit: ml, note: Chilled }
    - { name: water, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Break half of the raspberries with a fork in a tall glass, then add the lime wheels and still water.
    - Let it steep for 10 minutes, until the water is a strong pink.
    - Add the ice and the whole berries, pour in the soda water and lift once with a spoon.
  servingTip: Make it at your desk in the midafternoon, and top up the same fruit with more soda.
  info: Raspberries are so fragile that they infuse in minutes, so this one needs no planning. Steeping them in a little still water first means that the bubbles are fresh when you drink.
  illustrationSpec:
    colors: ['#FCDDE5', '#F58FAB']
    texture: clear
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [raspberry, lime]
    effects: [bubbles, straw]

- id: variyali-sharbat
  name: Variyali Sharbat
  sourceId: traditional
  tags: [Infused water, Regional, Summer, Spiced, Plant-based]
  glass: Highball
  servings: 3
  prepMinutes: 190
  ingredients:
    - { name: fennel seeds, amount: 30, unit: g, note: The greenest you can find }
    - { name: rock sugar, amount: 45, unit: g }
    - { name: cardamom pods, amount: 2, unit: piece, note: Seeds only }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: water, amount: 720, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Crush the rock sugar small, then grind it with the fennel and cardamom seeds to a sandy powder.
    - Whisk the powder into the water, cover and refrigerate for 3 hours.
    - Strain through a damp cheesecloth and squeeze out the last cloudy green drops.
    - Add the lime juice, pour over ice and garnish with the mint.
  servingTip: Offer it in the worst heat of the afternoon, with crisp khakhra to nibble.
  info: Variyali is Gujarati for fennel, and this sweet, anise-scented cooler is a summer habit in the state. Leave the seeds untoasted to keep their fresh taste. The dry powder keeps for months, so grind extra.
  illustrationSpec:
    colors: ['#E3E9A6', '#BCCB6A']
    texture: cloudy
    ice: cubed
    garnishes: [mint]
