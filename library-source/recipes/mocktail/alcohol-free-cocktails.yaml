- id: virgin-mojito
  name: Virgin Mojito
  aliases: [Nojito]
  sourceId: traditional
  tags: [Zero proof, Herbal, Highball, Refreshing, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: mint, amount: 3, unit: g, note: 'Leaves, plus a sprig to garnish' }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: soda water, amount: 120, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: apple juice, amount: 30, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Wet the mint leaves with the simple syrup in a highball glass and lean on them with a muddler a few times, without tearing them.
    - Add the lime juice, the apple juice and half a glass of crushed ice, and churn for 10 seconds.
    - Pour in the soda water and cap with more ice, which holds the leaves down.
    - Finish with the mint sprig and lime wheel.
  servingTip: Pair it with a pressed Cuban sandwich or anything else garlicky from the griddle.
  info: Leaving out the rum can make a Mojito taste hollow. A little apple juice fills the gap without being recognizable as apple.
  illustrationSpec:
    colors: ['#F0F7DE', '#D2E8A6']
    texture: cloudy
    ice: crushed
    garnishes: [mint, lime-wheel]
    inclusions: [mint]
    effects: [bubbles, straw]

- id: virgin-pina-colada
  name: Virgin Piña Colada
  aliases: [Virgin Colada]
  sourceId: traditional
  tags: [Zero proof, Tropical, Frozen, Creamy, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: pineapple, amount: 120, unit: g, note: Frozen chunks }
    - { name: cream of coconut, amount: 45, unit: ml }
    - { name: pineapple juice, amount: 120, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, amount: 100, unit: g }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the cream of coconut in its can before measuring, because the fat collects on top.
    - Blend it with the pineapple juice, lime juice and frozen pineapple for 30 seconds, until no fibers show.
    - Add the ice and blend for 15 seconds more, until the rattling stops.
    - Mound it in a hurricane glass and decorate with the pineapple wedge and cherry.
  servingTip: Freeze the glass first if you plan to drink it in the sun.
  info: With no rum to keep it soft, a colada made with ice alone sets coarse and separates. Frozen pineapple keeps it smooth. Buy sweetened cream of coconut, which is a different product from coconut cream.
  illustrationSpec:
    colors: ['#FFF8DE', '#FBE9A9']
    texture: frozen
    garnishes: [pineapple, cherry]
    effects: [straw]

- id: virgin-sunrise
  name: Virgin Sunrise
  aliases: [Sweet Sunrise]
  sourceId: traditional
  tags: [Zero proof, Citrus, Brunch, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: orange juice, amount: 180, unit: ml, note: Chilled }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the orange juice and lime juice over ice in a tall glass, then let the liquid come to rest.
    - Dribble the grenadine down the inside wall, where it will slide to the bottom without staining the juice.
    - Lower a spoon into the red layer and draw it up a short way to blur the line.
    - Add the orange slice and cherry.
  servingTip: Put it on a breakfast tray with a stirrer, or the first mouthful through the straw is pure syrup.
  info: Grenadine sinks because it carries far more sugar than the juice does. That makes this the easiest layered drink to learn, and a good kitchen experiment for children.
  illustrationSpec:
    colors: ['#FFD45C', '#FD9F35', '#DF2B3A']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel, cherry]
    effects: [straw]

- id: virgin-mary
  name: Virgin Mary
  aliases: [Virgin Bloody Mary, Bloody Shame]
  sourceId: traditional
  tags: [Zero proof, Savory, Spicy, Brunch, Classic]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tomato juice, amount: 180, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: Worcestershire sauce, amount: 1, unit: tsp }
    - { name: prepared horseradish, amount: 1, unit: tsp }
    - { name: pickle brine, amount: 15, unit: ml }
    - { name: hot sauce, amount: 2, unit: dash }
    - { name: celery salt, unit: to_taste }
    - { name: black pepper, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: celery, amount: 1, unit: piece, note: 'Leafy stalk, to garnish', isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Mix the horseradish, Worcestershire sauce, hot sauce, pickle brine and lemon juice in a shaker, then add the tomato juice.
    - Add ice and pour the drink back and forth between shaker and glass for 15 seconds. Shaking would make it frothy.
    - Taste it cold and season with celery salt and black pepper.
    - Strain over fresh ice and add the celery stalk and lemon wedge.
  servingTip: Bring it to the table with eggs and hash browns, and leave the hot sauce within reach.
  info: Vodka thins the original, so without it the drink can feel like cold soup. Pickle brine loosens it again, and horseradish supplies the missing burn.
  illustrationSpec:
    colors: ['#E5523A', '#C52D20']
    texture: speckled
    ice: cubed
    dusting: pepper
    garnishes: [celery, lemon-wedge]

- id: virgin-margarita
  name: Virgin Margarita
  aliases: [Mockarita]
  sourceId: traditional
  tags: [Zero proof, Sour, Citrus, Summer]
  glass: Margarita
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: lime juice, amount: 30, unit: ml }
    - { name: orange juice, amount: 30, unit: ml }
    - { name: agave syrup, amount: 15, unit: ml }
    - { name: jalapeño, amount: 1, unit: slice, note: Seeded, isOptional: true }
    - { name: tonic water, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: coarse salt, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Wipe the lime wedge around the outer lip of the glass and roll that edge in coarse salt.
    - Shake the lime juice, orange juice, agave syrup and jalapeño with ice for 12 seconds.
    - Strain over fresh ice, keeping clear of the salt.
    - Add the tonic water and put the wedge back on the rim.
  servingTip: Set it next to guacamole and warm tortilla chips.
  info: Three small things keep this from being limeade. Salt sharpens it, tonic leaves a dry finish, and the jalapeño, bruised only by the ice, suggests the green, peppery side of tequila.
  illustrationSpec:
    colors: ['#F4F3BC', '#E3E27E']
    texture: cloudy
    ice: cubed
    rim: salt
    garnishes: [lime-wedge]

- id: virgin-strawberry-daiquiri
  name: Virgin Strawberry Daiquiri
  sourceId: traditional
  tags: [Zero proof, Frozen, Berry, Summer, Kid-friendly]
  glass: Margarita
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: strawberries, amount: 300, unit: g, note: Frozen }
    - { name: lime juice, amount: 45, unit: ml }
    - { name: simple syrup, amount: 60, unit: ml }
    - { name: water, amount: 120, unit: ml, note: Cold }
    - { name: ice, amount: 100, unit: g }
    - { name: strawberries, amount: 2, unit: piece, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Leave the frozen strawberries in the blender with the simple syrup, lime juice and water for 5 minutes to soften at the edges.
    - Pulse to a rough purée, add the ice and blend on high for 30 seconds, until it holds a ripple.
    - Spoon into margarita glasses, piling it up in the middle, and give each a fresh strawberry.
  servingTip: Hand out spoons as well as straws at the side of the pool.
  info: Cold dulls sweetness, so the purée should taste a shade too sweet before the ice goes in. If the blades spin without catching, stop the motor, stir and add a splash of water.
  illustrationSpec:
    colors: ['#F8707C', '#E32F4B']
    texture: frozen
    garnishes: [strawberry]
    effects: [straw]

- id: virgin-moscow-mule
  name: Virgin Moscow Mule
  sourceId: traditional
  tags: [Zero proof, Spicy, Sparkling, Refreshing]
  glass: Copper mug
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: ginger beer, amount: 150, unit: ml, note: Chilled }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: ginger, amount: 8, unit: g, note: Thinly sliced }
    - { name: soda water, amount: 45, unit: ml, note: Chilled }
    - { name: crushed ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Pound the sliced ginger with the lime juice in a shaker until it splits into fibers.
    - Strain the juice into a copper mug and fill it with crushed ice.
    - Add the ginger beer and soda water, stir once and top with the lime wheel and mint.
  servingTip: Choose a mug lined with stainless steel, because lime juice attacks bare copper.
  info: Raw ginger catches at the back of the throat much as a spirit does, which slows the drink down to sipping pace. Soda water takes the vodka's share of the mug and keeps the sugar in check.
  illustrationSpec:
    colors: ['#F7F0CE', '#EADB9C']
    texture: cloudy
    ice: crushed
    garnishes: [lime-wheel, mint]
    effects: [bubbles, straw]

- id: virgin-paloma
  name: Virgin Paloma
  sourceId: traditional
  tags: [Zero proof, Citrus, Highball, Sparkling]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: grapefruit juice, amount: 90, unit: ml, note: Pink or ruby }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: agave syrup, amount: 10, unit: ml }
    - { name: sparkling mineral water, amount: 90, unit: ml, note: Chilled }
    - { name: coarse salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Dampen half the rim of a highball glass with the grapefruit wedge and press it into the salt.
    - In the glass, stir the agave syrup and a few more grains of salt into the lime juice and grapefruit juice until dissolved.
    - Fill with ice, lengthen with the mineral water and wedge the grapefruit on the unsalted side.
  servingTip: Fish tacos or carnitas give its bitterness something to cut through.
  info: Grapefruit, lime and salt carry a Paloma, so it loses little when the tequila goes. Use the most strongly carbonated water you can find, since it has to lift its own volume of juice. There is enough grapefruit here to matter if your medicine carries a warning about it.
  illustrationSpec:
    colors: ['#FDD0BD', '#F8957F']
    texture: cloudy
    ice: cubed
    rim: salt
    garnishes: [grapefruit-wedge]
    effects: [bubbles]

- id: virgin-cosmopolitan
  name: Virgin Cosmopolitan
  aliases: [Virgin Cosmo]
  sourceId: traditional
  tags: [Zero proof, Sour, Berry, Aperitif]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: cranberry juice, amount: 90, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: orange marmalade, amount: 2, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Work the marmalade into the lime juice with the back of a spoon until only the shreds are left.
    - Add the cranberry juice and ice and shake hard for 15 seconds.
    - Pour through a fine strainer into a chilled martini glass.
    - Pinch the orange twist over the surface to spray it with oil, then rest it on the rim.
  servingTip: Hold it by the stem and drink it promptly, with salted almonds on the side.
  info: Marmalade is made from the same bitter orange peel that flavors triple sec, so it is a closer match than orange juice. It also leaves the color a clean pink.
  illustrationSpec:
    colors: ['#F98CA0', '#E5476A']
    texture: cloudy
    garnishes: [orange-twist]

- id: virgin-mimosa
  name: Virgin Mimosa
  aliases: [Mockmosa]
  sourceId: traditional
  tags: [Zero proof, Brunch, Sparkling, Citrus]
  glass: Flute
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: alcohol-free sparkling wine, amount: 90, unit: ml, note: Well chilled }
    - { name: orange juice, amount: 60, unit: ml, note: 'Freshly squeezed, chilled' }
    - { name: strawberries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pass the orange juice through a tea strainer so that no pulp rides up the glass on the foam.
    - Pour the sparkling wine into a tilted flute and let the head subside.
    - Add the juice, which sinks and mixes by itself, and notch the strawberry onto the rim.
  servingTip: For a baby shower, stand the bottle and a carafe of juice in ice and let guests pour their own.
  info: Look for a bottle marked dry or brut, as the orange brings sugar enough. Dealcoholized wine can keep up to 0.5 percent alcohol; to avoid even that, use sparkling apple cider cut with soda water.
  illustrationSpec:
    colors: ['#FFE48A', '#FDBA3C']
    texture: cloudy
    garnishes: [strawberry]
    effects: [bubbles]

- id: virgin-bellini
  name: Virgin Bellini
  aliases: [Baby Bellini]
  sourceId: traditional
  tags: [Zero proof, Fruity, Sparkling, Brunch, Kid-friendly]
  glass: Flute
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: white peach, amount: 150, unit: g, note: 'Very ripe, pitted and chilled' }
    - { name: sparkling apple cider, amount: 120, unit: ml, note: Chilled }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 10, unit: ml }
    - { name: raspberries, amount: 8, unit: g, note: For color, isOptional: true }
  steps:
    - Save a sliver of peach for each glass. Purée the rest, skin on, with the lemon juice and raspberries.
    - Rub the purée through a sieve into a cold pitcher.
    - Fold in the sparkling cider and soda water a little at a time, letting the foam fall between pours.
    - Divide among flutes and add the peach slivers.
  servingTip: Save it for high summer and offer it with prosciutto and breadsticks.
  info: Peach purée makes any sparkling drink erupt, which is why this is mixed in a pitcher. Yellow peaches work too, though they taste tangier and less floral.
  illustrationSpec:
    colors: ['#FEDCC4', '#F9AE96']
    texture: cloudy
    garnishes: [peach]
    effects: [bubbles]

- id: virgin-mai-tai
  name: Virgin Mai Tai
  aliases: [No Tai]
  sourceId: original
  tags: [Zero proof, Tiki, Nutty, Tropical]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: orgeat, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: pineapple juice, amount: 45, unit: ml }
    - { name: orange juice, amount: 45, unit: ml }
    - { name: molasses, amount: 0.5, unit: tsp }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Stir the molasses into the orgeat and lime juice first, as it turns stiff once it is cold.
    - Add the pineapple juice, orange juice and a glassful of crushed ice, and shake for just 5 seconds.
    - Tip everything into a rocks glass, heap more ice on top and stand the mint behind the lime wheel.
  servingTip: Sticky ribs or coconut shrimp complete the tiki bar mood.
  info: Almond and lime are the heart of a Mai Tai, and both are here at full strength. The dab of molasses, rum's raw material, gives the dark note underneath. Avoid blackstrap, which is too bitter.
  illustrationSpec:
    colors: ['#F6CF85', '#DE9A45']
    texture: cloudy
    ice: crushed
    garnishes: [mint, lime-wheel]
    effects: [straw]

- id: virgin-hugo
  name: Virgin Hugo
  sourceId: traditional
  tags: [Zero proof, Spritz, Floral, Sparkling, Summer]
  glass: Wine glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: elderflower cordial, amount: 15, unit: ml }
    - { name: alcohol-free sparkling wine, amount: 120, unit: ml, note: Chilled }
    - { name: mint, amount: 2, unit: piece, note: Sprigs }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: lime, amount: 2, unit: slice }
    - { name: ice, unit: to_taste }
  steps:
    - Clap the mint between your palms and leave it in a large wine glass with the elderflower cordial for 2 minutes.
    - Add the lime slices, twisting each to release a few drops, and fill the bowl with ice.
    - Pour in the sparkling wine and then the soda water, and coax the cordial up from the bottom with a spoon.
  servingTip: It suits a terrace at six o'clock and a board of speck and mountain cheese.
  info: The South Tyrolean spritz is made with elderflower syrup anyway, so only the wine needs replacing. Check the label if you avoid alcohol entirely, because some dealcoholized wines retain a trace.
  illustrationSpec:
    colors: ['#F7F9E0', '#E7EEB4']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [lime, mint]
    effects: [bubbles, straw]

- id: virgin-blue-lagoon
  name: Virgin Blue Lagoon
  sourceId: traditional
  tags: [Zero proof, Citrus, Sparkling, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: blue curaçao syrup, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: lemon-lime soda, amount: 120, unit: ml, note: Chilled }
    - { name: soda water, amount: 90, unit: ml, note: Chilled }
    - { name: crushed ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Mix the blue curaçao syrup and lemon juice in the foot of a hurricane glass.
    - Pack it with crushed ice, which keeps the blue from rising too quickly.
    - Slowly add the lemon-lime soda and then the soda water, so that the color pales toward the top.
    - Pin the cherry to the lemon wheel and set it on the rim.
  servingTip: Make a tray of them for a mermaid or pirate party, and tell everyone to stir before sipping.
  info: For all its color, blue curaçao tastes of orange peel. Make sure that the bottle says syrup, since the liqueur has the same name and color.
  illustrationSpec:
    colors: ['#BDEFFA', '#45C2EE', '#1385D6']
    texture: clear
    ice: crushed
    garnishes: [lemon-wheel, cherry]
    effects: [bubbles, straw]

- id: virgin-caesar
  name: Virgin Caesar
  sourceId: traditional
  tags: [Zero proof, Savory, Brunch, Regional]
  glass: Jar
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: clam-tomato juice, amount: 240, unit: ml, note: Chilled }
    - { name: Worcestershire sauce, amount: 4, unit: dash }
    - { name: hot sauce, amount: 2, unit: dash }
    - { name: lime juice, amount: 10, unit: ml }
    - { name: celery salt, unit: to_taste, note: For the rim }
    - { name: black pepper, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: celery, amount: 1, unit: piece, note: 'Stalk, to garnish', isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Rub the mouth of a jar with the lime wedge and twist it in a saucer of celery salt.
    - Fill with ice and splash the Worcestershire sauce, hot sauce and lime juice straight onto the cubes.
    - Add the clam-tomato juice and stir with the celery stalk until the brown streaks vanish.
    - Grind black pepper on top and drop in the wedge.
  servingTip: Canadians treat the garnish as a snack, so add pickled beans or a strip of bacon if you have them.
  info: Clam broth makes Canada's brunch drink thinner and brinier than a Virgin Mary, without tasting fishy. Mention the shellfish to guests, because it looks like plain tomato juice.
  illustrationSpec:
    colors: ['#EE6A45', '#D23A24']
    texture: cloudy
    ice: cubed
    rim: salt
    dusting: pepper
    garnishes: [celery, lime-wedge]

- id: virgin-michelada
  name: Virgin Michelada
  aliases: [Michelada sin Alcohol]
  sourceId: traditional
  tags: [Zero proof, Savory, Spicy, Sparkling]
  glass: Pint
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tomato juice, amount: 120, unit: ml, note: Chilled }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: sparkling mineral water, amount: 180, unit: ml, note: Very cold }
    - { name: hot sauce, amount: 1, unit: tsp, note: Mexican style }
    - { name: Worcestershire sauce, amount: 1, unit: tsp }
    - { name: soy sauce, amount: 0.5, unit: tsp }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Wet a broad band around the top of a pint glass with the lime wedge and crust it with chili-lime seasoning.
    - Stir the lime juice, hot sauce, Worcestershire sauce and soy sauce in the glass, then mix in the tomato juice.
    - Add ice and pour the mineral water in stages, since the salt makes it surge.
    - Stir from the bottom and add the wedge.
  servingTip: Keep the rest of the bottle beside your plate of ceviche and top up as you go.
  info: Hard-fizzing mineral water is a common substitute for the beer in Mexico, and the result is lighter and sourer than a Virgin Mary. Soy sauce plays the part of the customary Maggi seasoning.
  illustrationSpec:
    colors: ['#EF7C4F', '#C93F22']
    texture: cloudy
    ice: cubed
    rim: chili
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: virgin-espresso-martini
  name: Virgin Espresso Martini
  sourceId: original
  tags: [Zero proof, Espresso, After dinner, Bitter]
  glass: Coupe
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 60, unit: ml, note: Freshly pulled }
    - { name: demerara syrup, amount: 10, unit: ml }
    - { name: vanilla syrup, amount: 7.5, unit: ml }
    - { name: cocoa powder, amount: 0.25, unit: tsp }
    - { name: aquafaba, amount: 15, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: coffee beans, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Whisk the cocoa into the hot espresso, sweeten with the demerara and vanilla syrups and let it cool for 2 minutes.
    - Pour into a shaker crammed with ice, add the aquafaba and shake as hard as you can for 20 seconds.
    - Strain quickly into a chilled coupe, tapping out the last of the foam.
    - Wait 30 seconds for the head to firm up before laying the coffee beans on it.
  servingTip: Made with decaf, it can close a late dinner alongside a plate of truffles.
  info: Raw sugar, vanilla and cocoa cover the flavors of the coffee liqueur. A fresh machine shot foams on its own, while moka pot coffee needs the aquafaba to hold a head.
  illustrationSpec:
    colors: ['#5B341D', '#2B160C']
    texture: cloudy
    topping: crema
    garnishes: [coffee-beans]

- id: virgin-passion-fruit-martini
  name: Virgin Passion Fruit Martini
  aliases: [Virgin Pornstar Martini]
  sourceId: traditional
  tags: [Zero proof, Tropical, Fruity, Sour]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: passion fruit, amount: 40, unit: g, note: 'Pulp, plus a half shell to garnish' }
    - { name: pineapple juice, amount: 75, unit: ml }
    - { name: vanilla syrup, amount: 15, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - {
        name: alcohol-free sparkling wine,
        amount: 45,
        unit: ml,
        note: To serve alongside,
        isOptional: true,
      }
  steps:
    - Scrape the passion fruit pulp into a shaker with the pineapple juice, vanilla syrup and lime juice.
    - Shake with ice for 20 seconds, long enough to knock the flesh off the seeds and raise a froth.
    - Strain through a small sieve into a cold martini glass, stirring the seeds to help it through.
    - Float the passion fruit half, cut side up, and pour the sparkling wine into a shot glass.
  servingTip: Alternate sips from the two glasses, and eat the floating fruit with a teaspoon at the end.
  info: Vanilla and passion fruit are nearly all that you taste in the London original, so this version comes very close. Pick fruit that is dimpled and feels heavy.
  illustrationSpec:
    colors: ['#FFCE55', '#F9A51F']
    texture: cloudy
    topping: foam
    toppingColor: '#FFF0C8'
    garnishes: [passion-fruit]

- id: virgin-mint-julep
  name: Virgin Mint Julep
  sourceId: original
  tags: [Zero proof, Herbal, Refreshing, Summer]
  glass: Julep cup
  servings: 1
  prepMinutes: 30
  ingredients:
    - { name: mint, amount: 2, unit: g, note: 'Leaves, plus a bunch of sprigs to garnish' }
    - { name: rooibos, amount: 2, unit: tsp }
    - { name: demerara sugar, amount: 2, unit: tsp }
    - { name: hot water, amount: 90, unit: ml }
    - { name: ginger beer, amount: 30, unit: ml }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Steep the rooibos in the hot water for 8 minutes, strain, and stir in the sugar.
    - Chill it in the freezer for 15 minutes.
    - Rub the mint leaves around the inside of a julep cup and leave them in the bottom. Add the rooibos and ginger beer.
    - Half fill with crushed ice and stir until the cup is beaded with cold, then pack on a dome of ice.
    - Push the mint sprigs into the dome.
  servingTip: Cut the straw short on Derby Day, so that your nose ends up in the mint.
  info: Strong rooibos has a woody, vanilla sweetness that recalls a bourbon barrel, and it does not turn bitter with long steeping. A splash of ginger beer adds warmth. There is no citrus, just as in a true julep.
  illustrationSpec:
    colors: ['#E3A05A', '#B95E26']
    texture: clear
    ice: crushed
    garnishes: [mint]
    effects: [straw]

- id: virgin-bramble
  name: Virgin Bramble
  sourceId: original
  tags: [Zero proof, Berry, Sour, Fall]
  glass: Rocks
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: blackberries, amount: 50, unit: g, note: Plus a whole berry to garnish }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: tonic water, amount: 75, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Mash the blackberries with the simple syrup and press them through a sieve to get a thick, dark sauce.
    - Fill a rocks glass with crushed ice and stir in the lemon juice and tonic water.
    - Build the ice into a peak and spoon the sauce over it, letting it seep down in streaks.
    - Lean the lemon slice and the whole blackberry against the ice.
  servingTip: Make it on the day you go berry picking, with the ones that got squashed on the way home.
  info: Dick Bradsell's 1980s cocktail is a gin sour with blackberry liqueur bled through the ice. Here nearly all the sugar is in the berry sauce, so stir once you have admired it.
  illustrationSpec:
    colors: ['#F3DCE6', '#B9447F', '#65194F']
    texture: cloudy
    ice: crushed
    garnishes: [blackberry, lemon-wheel]
    effects: [straw]

- id: virgin-hurricane
  name: Virgin Hurricane
  sourceId: traditional
  tags: [Zero proof, Tiki, Tropical, Fruity, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: passion fruit syrup, amount: 30, unit: ml }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: grenadine, amount: 10, unit: ml }
    - { name: soda water, amount: 60, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Rattle the passion fruit syrup, orange juice, lemon juice and grenadine in a shaker with crushed ice for 8 seconds.
    - Put the soda water in a hurricane glass and dump the contents of the shaker on top of it.
    - Fill to the brim with more ice and skewer the cherry to the orange slice for the rim.
  servingTip: Mix it by the round for Mardi Gras, with jambalaya on the stove.
  info: Passion fruit and lemon are what set New Orleans' big red drink apart from ordinary fruit punch. The original is about half rum, so orange juice and soda make up the volume.
  illustrationSpec:
    colors: ['#FC9A45', '#E8432F']
    texture: cloudy
    ice: crushed
    garnishes: [orange-wheel, cherry]
    effects: [straw]

- id: nogroni
  name: Nogroni
  aliases: [Virgin Negroni]
  sourceId: original
  tags: [Zero proof, Bitter, Aperitif]
  glass: Rocks
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: red bitter soda, amount: 60, unit: ml, note: Chilled }
    - { name: tart cherry juice, amount: 30, unit: ml }
    - { name: juniper berries, amount: 0.5, unit: tsp, note: Crushed }
    - { name: black tea, amount: 0.5, unit: tsp }
    - { name: hot water, amount: 45, unit: ml }
    - { name: large ice cube, amount: 1, unit: piece }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Cover the juniper berries and black tea with the hot water and steep for 10 minutes. It is meant to be too strong.
    - Strain into a rocks glass and put that in the freezer for 10 minutes.
    - Add the ice cube, cherry juice and bitter soda, and stir for 20 seconds to knock out most of the fizz.
    - Wring the orange twist over the glass and slip it in beside the ice.
  servingTip: Nurse it before dinner with green olives and shards of Parmesan.
  info: Each third of a Negroni has an understudy here, with juniper tea for gin, bitter soda for Campari and sour cherry for vermouth. Juniper infusions are not advised in pregnancy, so steep a strip of grapefruit peel instead.
  illustrationSpec:
    colors: ['#DE3F2E', '#A5171F']
    texture: clear
    ice: block
    garnishes: [orange-twist]

- id: bitter-orange-spritz
  name: Bitter Orange Spritz
  aliases: [Virgin Aperol Spritz]
  sourceId: original
  tags: [Zero proof, Spritz, Bitter, Aperitif, Sparkling]
  glass: Wine glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: red bitter soda, amount: 90, unit: ml, note: Chilled }
    - { name: orange juice, amount: 45, unit: ml, note: Strained }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Fill your largest wine glass with ice and bury the orange slices in it.
    - Add the orange juice and lemon juice, followed by the bitter soda.
    - Finish with the soda water and turn the ice over once, until red and yellow become a single orange.
  servingTip: Do as Italian cafés do and put out a bowl of plain potato chips.
  info: Italy has long bottled alcohol-free aperitifs, such as Sanbittèr and Crodino, and either works. They are quite sweet alone, so lemon supplies the acidity that prosecco would have brought.
  illustrationSpec:
    colors: ['#FFA04D', '#F65A24']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]
    inclusions: [orange]
    effects: [bubbles, straw]

- id: juniper-and-tonic
  name: Juniper and Tonic
  aliases: [Virgin Gin and Tonic]
  sourceId: original
  tags: [Zero proof, Highball, Herbal, Bitter, Sparkling]
  glass: Highball
  servings: 2
  prepMinutes: 45
  ingredients:
    - { name: juniper berries, amount: 2, unit: tsp }
    - { name: tonic water, amount: 300, unit: ml, note: Chilled }
    - { name: coriander seeds, amount: 0.5, unit: tsp }
    - { name: cardamom pods, amount: 1, unit: piece }
    - { name: hot water, amount: 120, unit: ml }
    - { name: lime, amount: 2, unit: piece, note: Wedges }
    - { name: ice, unit: to_taste }
    - { name: rosemary, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Crack the juniper, coriander and cardamom in a mortar until the berries look sticky.
    - Put them in a jar with the hot water, cover to trap the aroma and leave for 20 minutes.
    - Strain through a paper filter and chill for 20 minutes in the freezer.
    - Divide among ice-filled glasses and top with the tonic water.
    - Squeeze a lime wedge into each and stir with a rosemary sprig.
  servingTip: The infusion keeps for three days in the refrigerator, ready for the moment you get home from work.
  info: Juniper and coriander are the backbone of nearly every gin, and hot water draws out a good deal of their piney scent. Skip this one in pregnancy or with kidney disease, when juniper infusions are best avoided.
  illustrationSpec:
    colors: ['#F5F8EA', '#E7EBC8']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge, rosemary]
    effects: [bubbles]

- id: black-tea-old-fashioned
  name: Black Tea Old Fashioned
  aliases: [Virgin Old Fashioned]
  sourceId: original
  tags: [Zero proof, Spiced, After dinner, Bitter]
  glass: Rocks
  servings: 1
  prepMinutes: 30
  ingredients:
    - { name: black tea, amount: 1.5, unit: tsp, note: 'A malty one, such as Assam' }
    - { name: demerara syrup, amount: 7.5, unit: ml }
    - { name: orange, amount: 1, unit: piece, note: Wide strip of peel }
    - { name: cloves, amount: 1, unit: piece }
    - { name: black peppercorns, amount: 4, unit: piece, note: Cracked }
    - { name: hot water, amount: 100, unit: ml }
    - { name: apple cider vinegar, amount: 0.25, unit: tsp }
    - { name: large ice cube, amount: 1, unit: piece }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Brew the tea, clove and peppercorns in the hot water for 6 minutes.
    - Strain and leave on the counter for 20 minutes. Rushing it into the refrigerator turns it cloudy.
    - Combine with the demerara syrup and vinegar in a rocks glass, lower in the ice cube and stir for 30 seconds.
    - Fold the orange peel over the drink, wipe it around the rim and drop it in with the cherry.
  servingTip: Take it to an armchair with a square of dark chocolate, and make it last.
  info: Tannin dries the mouth the way oak does, while pepper and a few drops of vinegar leave a slight glow. It does not pretend to be whiskey, but it asks to be sipped just as slowly.
  illustrationSpec:
    colors: ['#D2802F', '#9A4315']
    texture: clear
    ice: block
    garnishes: [orange-twist, cherry]

- id: almond-sour
  name: Almond Sour
  aliases: [Virgin Amaretto Sour]
  sourceId: original
  tags: [Zero proof, Sour, Nutty, After dinner]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: orgeat, amount: 30, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: apple juice, amount: 60, unit: ml, note: Cloudy }
    - { name: aquafaba, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Seal the orgeat, lemon juice, apple juice and aquafaba in a shaker and shake for 15 seconds, until the sloshing sounds muffled.
    - Add ice and go again for 10 seconds to chill it.
    - Strain over fresh ice and let a white head rise, then balance the cherry and lemon twist on top.
  servingTip: Put a couple of crisp amaretti on the saucer.
  info: It tastes like marzipan sharpened with lemon. Aquafaba, the liquid from a can of chickpeas, foams like egg white and leaves no bean flavor; an unsalted can is best.
  illustrationSpec:
    colors: ['#F8E3AE', '#EBC272']
    texture: cloudy
    ice: cubed
    topping: foam
    garnishes: [cherry, lemon-twist]

- id: french-0
  name: French 0
  aliases: [Virgin French 75, French Zero]
  sourceId: original
  tags: [Zero proof, Sparkling, Citrus, Aperitif, Holiday]
  glass: Flute
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: white grape juice, amount: 45, unit: ml }
    - { name: tonic water, amount: 90, unit: ml, note: Very cold }
    - { name: rosemary, amount: 1, unit: piece, note: Small sprig }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Long twist, to garnish', isOptional: true }
  steps:
    - Shake the lemon juice and white grape juice with the rosemary and ice for 10 seconds.
    - Strain finely into a chilled flute, leaving every needle behind.
    - Tilt the flute, fill it with the tonic water and let the lemon twist spiral down inside.
  servingTip: Have the shaken base ready by a quarter to midnight on New Year's Eve, and add the tonic during the countdown.
  info: White grape hints at the Champagne, and rosemary and quinine at the gin. Juice and tonic carry all the sugar it needs, so it finishes dry.
  illustrationSpec:
    colors: ['#FCF8D8', '#F4E7A0']
    texture: clear
    garnishes: [lemon-twist]
    effects: [bubbles]
