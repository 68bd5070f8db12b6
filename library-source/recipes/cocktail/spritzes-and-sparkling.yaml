- id: aperol-spritz
  name: Aperol Spritz
  aliases: [Spritz, Spritz Veneziano]
  sourceId: iba
  tags: [Spritz, Classic, Aperitif, Bitter, Low alcohol]
  glass: Wine glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: Aperol, amount: 60, unit: ml }
    - { name: prosecco, amount: 90, unit: ml, note: Chilled }
    - { name: soda water, amount: 30, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Fill a large wine glass with ice and pour in the prosecco first.
    - Add the Aperol in a circle. It is the heavier of the two and mixes itself on the way down.
    - Finish with the soda water, one gentle stir and the orange slice.
  servingTip: Serve it in the early evening with olives and small toasts, the snacks Venetians call cicchetti.
  info: Aperol was introduced in Padua in 1919 and tastes of bittersweet orange and rhubarb. It brings plenty of sugar, so look for prosecco marked brut; confusingly, extra dry is the sweeter style.
  illustrationSpec:
    colors: ['#FFA24A', '#F6621F']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]
    effects: [bubbles]

- id: bellini
  name: Bellini
  aliases: [Peach Bellini]
  sourceId: iba
  tags: [Classic, Sparkling, Fruity, Brunch, Low alcohol]
  glass: Flute
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: prosecco, amount: 100, unit: ml, note: Well chilled }
    - { name: peach purée, amount: 50, unit: ml, note: 'From white peaches, chilled' }
    - { name: ice, unit: to_taste, note: For stirring }
    - { name: peach, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Put the peach purée in a roomy mixing glass with a few cubes of ice. Made directly in a flute, it would foam over.
    - Add the prosecco in stages, folding slowly with a spoon for about 10 seconds, until the color is even.
    - Strain into a cold flute and slip the peach slice onto the rim.
  servingTip: Make it in high summer, when white peaches are fragrant, and put out some prosciutto.
  info: Giuseppe Cipriani of Harry's Bar in Venice named it for the painter Giovanni Bellini, whose colors it recalled. For more of a blush, leave some red skin on the peaches when you purée them, then sieve it out.
  illustrationSpec:
    colors: ['#FDDCC0', '#F8B094']
    texture: cloudy
    garnishes: [peach]
    effects: [bubbles]

- id: mimosa
  name: Mimosa
  aliases: [Buck's Fizz]
  sourceId: iba
  tags: [Brunch, Classic, Sparkling, Citrus, Low alcohol]
  glass: Flute
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: prosecco, amount: 75, unit: ml, note: 'Or another dry sparkling wine, chilled' }
    - { name: orange juice, amount: 75, unit: ml, note: 'Freshly squeezed, chilled' }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Sieve the orange juice, since bubbles carry pulp upward and leave it stuck around the glass.
    - Pour the juice into a flute, tip the glass toward the bottle and add the prosecco slowly.
    - Dip a spoon to the bottom once and garnish with the orange twist.
  servingTip: One bottle makes ten, so put it in an ice bucket beside a pitcher of juice and get on with the eggs Benedict.
  info: It is named for the fluffy yellow mimosa flower, while the British call it Buck's Fizz and tend to pour more wine. There is no ice in it, so refrigerate the oranges along with the bottle the night before.
  illustrationSpec:
    colors: ['#FFE07A', '#FDB833']
    texture: cloudy
    garnishes: [orange-twist]
    effects: [bubbles]

- id: french-75
  name: French 75
  aliases: [Soixante Quinze]
  sourceId: iba
  tags: [Classic, Sparkling, Citrus, Aperitif]
  glass: Flute
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 30, unit: ml }
    - { name: Champagne, amount: 60, unit: ml, note: 'Brut, chilled' }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste, note: For shaking }
    - { name: lemon, amount: 1, unit: piece, note: 'Long twist, to garnish', isOptional: true }
  steps:
    - Shake only the gin, lemon juice and syrup with ice, for 10 seconds. Anything fizzy would blow the lid off.
    - Fine-strain into a chilled flute.
    - Top with the Champagne in two pours, letting the foam fall back between them.
    - Wrap the lemon twist around a spoon handle to curl it, and drape it from the rim.
  servingTip: Hand it around for a New Year's toast, with oysters or cheese puffs.
  info: It is named for the French 75-millimeter field gun of the First World War, a fair warning about a drink that tastes like sparkling lemonade. Crémant or cava does the job well for less money.
  illustrationSpec:
    colors: ['#FDF8D6', '#F5E69C']
    texture: cloudy
    garnishes: [lemon-twist]
    effects: [bubbles]

- id: champagne-cocktail
  name: Champagne Cocktail
  sourceId: iba
  tags: [Classic, Sparkling, Aperitif, Holiday]
  glass: Flute
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Champagne, amount: 90, unit: ml, note: Well chilled }
    - { name: cognac, amount: 10, unit: ml }
    - { name: sugar cube, amount: 4, unit: g }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: Grand Marnier, amount: 1, unit: dash, note: Scant, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Rest the sugar cube on a spoon, soak it with the bitters and lower it into a flute.
    - Cover it with the cognac and the Grand Marnier.
    - Add the Champagne very slowly, as the sugar makes it surge. Do not stir.
    - Garnish with the orange twist and the cherry.
  servingTip: For a party, line up the flutes with their sugar and cognac beforehand and add the wine as each guest arrives.
  info: A version appears in Jerry Thomas's bar guide of 1862. The cube sends up a steady thread of bubbles as it crumbles, so the drink starts dry and ends sweet and spiced. Loose sugar would only make it foam over.
  illustrationSpec:
    colors: ['#FAEBB4', '#F0C870', '#D98A40']
    texture: clear
    garnishes: [orange-twist, cherry]
    effects: [bubbles]

- id: kir
  name: Kir
  aliases: [Blanc-Cassis]
  sourceId: iba
  tags: [Classic, Aperitif, Berry]
  glass: Wine glass
  servings: 1
  prepMinutes: 1
  ingredients:
    - { name: white wine, amount: 90, unit: ml, note: 'Dry and unoaked, ideally Aligoté' }
    - { name: crème de cassis, amount: 10, unit: ml }
  steps:
    - Start with wine straight from the refrigerator, at about 7°C (45°F).
    - Measure the cassis into a small wine glass rather than guessing, as a little goes a long way.
    - Pour the wine onto it and swirl until no purple is left at the bottom.
  servingTip: In Burgundy it comes before the meal with warm gougères or a slice of parsleyed ham.
  info: Félix Kir, a priest and the postwar mayor of Dijon, served the local wine and blackcurrant liqueur at so many receptions that the mix took his name. Keep opened cassis in the refrigerator and replace it when it turns brown.
  illustrationSpec:
    colors: ['#F0A0A8', '#CF4E70']
    texture: clear

- id: barracuda
  name: Barracuda
  sourceId: iba
  tags: [Sparkling, Tropical, Herbal]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gold rum, amount: 45, unit: ml }
    - { name: pineapple juice, amount: 60, unit: ml }
    - { name: Galliano, amount: 15, unit: ml }
    - { name: lime juice, amount: 1, unit: dash }
    - { name: prosecco, amount: 60, unit: ml, note: 'Brut, chilled' }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Shake the rum, pineapple juice, Galliano and lime juice with ice for 10 seconds.
    - Strain into an ice-filled highball glass and give the pineapple froth a moment to sink.
    - Run the prosecco down the handle of a spoon to get it under the froth, then garnish with the pineapple wedge and cherry.
  servingTip: Serve it by the pool with coconut shrimp, or in a hollowed pineapple if you are feeling festive.
  info: This is a tropical drink with an Italian accent, from Galliano's vanilla and anise and a top of prosecco. There is very little lime in it, so the wine needs to be dry to keep it crisp.
  illustrationSpec:
    colors: ['#FCEFA4', '#F3CD4A']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple, cherry]
    effects: [bubbles]

- id: old-cuban
  name: Old Cuban
  sourceId: iba
  tags: [Modern classic, Sparkling, Herbal, Sour]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: aged rum, amount: 45, unit: ml }
    - { name: sparkling wine, amount: 60, unit: ml, note: 'Brut Champagne or prosecco, chilled' }
    - { name: mint, amount: 7, unit: piece, note: 'Leaves, plus a tip to garnish' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste, note: For shaking }
  steps:
    - Bruise the mint leaves in the syrup and lime juice with two or three light turns of a muddler.
    - Add the rum, bitters and ice, and shake for 12 seconds.
    - Strain through a fine sieve into a large coupe, leaving every green fleck behind.
    - Crown it with the sparkling wine and float the mint tip on top.
  servingTip: It is dressy enough for an anniversary dinner, ahead of seared scallops.
  info: Audrey Saunders put the Mojito in evening clothes in 2001, trading white rum for aged and soda for Champagne. The bitters tie the rum's toffee to the mint, so do not leave them out.
  illustrationSpec:
    colors: ['#EFD796', '#D3A352']
    texture: cloudy
    garnishes: [mint]
    effects: [bubbles]

- id: russian-spring-punch
  name: Russian Spring Punch
  sourceId: iba
  tags: [Modern classic, Sparkling, Berry, Highball]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vodka, amount: 25, unit: ml }
    - { name: crème de cassis, amount: 15, unit: ml }
    - { name: sparkling wine, amount: 90, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 25, unit: ml }
    - { name: simple syrup, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: blackberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Shake the vodka, cassis, lemon juice and syrup with ice for 8 seconds to make a tart purple base.
    - Fill a tall glass with fresh ice and pour in the sparkling wine.
    - Strain the base through the wine, stir once and top with the blackberries and lemon slice.
  servingTip: Mix a bottle of the base before a party and ask each guest to bring something sparkling.
  info: London bartender Dick Bradsell devised it in the 1980s for friends entertaining on a small budget. It goes down like blackcurrant lemonade, but the mixer is wine, so it is stronger than most tall drinks.
  illustrationSpec:
    colors: ['#E98AA4', '#A82A60']
    texture: cloudy
    ice: cubed
    garnishes: [blackberry, lemon-wheel]
    effects: [bubbles, straw]

- id: kir-royale
  name: Kir Royale
  aliases: [Kir Royal]
  sourceId: traditional
  tags: [Classic, Sparkling, Berry, Aperitif]
  glass: Flute
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: sparkling wine, amount: 135, unit: ml, note: 'Brut Champagne or crémant, chilled' }
    - { name: crème de cassis, amount: 15, unit: ml }
    - { name: raspberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the cassis in a flute with a splash of the sparkling wine and swirl to thin it.
    - Hold the glass at an angle and add the rest of the wine. It should need no stirring, which saves the bubbles.
    - Garnish with the raspberry.
  servingTip: Open a celebration dinner with it, alongside duck rillettes on toast.
  info: Bubbles turn the everyday Kir into a drink for occasions. Champagne earns it the royal title, but Crémant de Bourgogne comes from the same region as the cassis and is just as good under the fruit.
  illustrationSpec:
    colors: ['#EC8C9C', '#A81E50']
    texture: clear
    garnishes: [raspberry]
    effects: [bubbles]

- id: hugo-spritz
  name: Hugo Spritz
  aliases: [Hugo]
  sourceId: traditional
  tags: [Spritz, Floral, Low alcohol, Summer, Modern classic]
  glass: Wine glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: prosecco, amount: 120, unit: ml, note: Chilled }
    - { name: elderflower cordial, amount: 22.5, unit: ml }
    - { name: mint, amount: 2, unit: piece, note: Sprigs }
    - { name: soda water, amount: 45, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Clap half of the mint between your hands and let it sit in the elderflower cordial in a wine glass for 1 minute.
    - Add plenty of ice, then the prosecco and soda water.
    - Bring the cordial up from the bottom with a spoon, and garnish with the lime and the remaining mint.
  servingTip: Drink it on a sunny terrace after a hike, with speck and crisp rye bread.
  info: The Hugo came out of South Tyrol in the mid-2000s and is the spritz for people who dislike bitterness. Cordial is the Alpine choice; elderflower liqueur works too, in a slightly larger measure.
  illustrationSpec:
    colors: ['#F7FAE0', '#E4EFB6']
    texture: clear
    ice: cubed
    garnishes: [mint, lime-wheel]
    inclusions: [mint]
    effects: [bubbles]

- id: limoncello-spritz
  name: Limoncello Spritz
  sourceId: traditional
  tags: [Spritz, Citrus, Summer, Sparkling]
  glass: Wine glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: limoncello, amount: 45, unit: ml }
    - { name: prosecco, amount: 90, unit: ml, note: Chilled }
    - { name: soda water, amount: 45, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: To garnish, isOptional: true }
    - { name: basil, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Loosen the limoncello with the lemon juice in a wine glass, especially if it is thick from the freezer.
    - Layer ice and the lemon slices up to the rim.
    - Pour in the prosecco and soda water, stir until the yellow is even and add the basil.
  servingTip: Follow it with spaghetti and clams for an evening on the Amalfi Coast at home.
  info: Limoncello is made from peel, so it has all of a lemon's perfume and none of its acid. The small squeeze of juice puts that back and keeps the spritz from tasting like candy.
  illustrationSpec:
    colors: ['#FEF9BC', '#F8E660']
    texture: cloudy
    ice: cubed
    garnishes: [basil]
    inclusions: [lemon]
    effects: [bubbles]

- id: campari-spritz
  name: Campari Spritz
  sourceId: traditional
  tags: [Spritz, Bitter, Aperitif, Sparkling]
  glass: Wine glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: Campari, amount: 45, unit: ml }
    - { name: prosecco, amount: 90, unit: ml, note: Chilled }
    - { name: soda water, amount: 45, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: green olive, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the Campari with ice in a big wine glass for 10 seconds, so that it will not warm the wine.
    - Add the prosecco, then the soda water, and give the ice a single lift.
    - Put in the orange slice, and the olive on a skewer long enough to reach.
  servingTip: Eat the olive halfway through, and have salami or something fried on the table.
  info: Campari has about twice the alcohol of Aperol and far more bite, so this spritz uses less of it and more soda. A slightly sweeter prosecco is no bad thing here.
  illustrationSpec:
    colors: ['#F8705C', '#D8222E']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel, olive]
    effects: [bubbles]

- id: white-wine-spritzer
  name: White Wine Spritzer
  aliases: [Weinschorle, Gespritzter]
  sourceId: traditional
  tags: [Spritz, Low alcohol, Refreshing, Summer]
  glass: Wine glass
  servings: 1
  prepMinutes: 1
  ingredients:
    - { name: white wine, amount: 120, unit: ml, note: 'Dry, well chilled' }
    - { name: soda water, amount: 90, unit: ml, note: Well chilled }
    - { name: ice, unit: to_taste, isOptional: true }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pour the wine into a glass, with a little ice only if the day is very hot.
    - Add the soda water from a freshly opened bottle, fast enough that it mixes without a spoon.
    - Taste, and add the lemon slice if the wine could use more edge.
  servingTip: Viennese wine taverns serve it in a glass mug with cold cuts, spreads and dark bread.
  info: Wine lengthened with sparkling water is the everyday summer drink of Austria, Hungary and Germany's wine country. Sharp, aromatic grapes such as Grüner Veltliner or Riesling survive the dilution, while oaky Chardonnay turns bitter.
  illustrationSpec:
    colors: ['#FBFAE2', '#F0ECB6']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: rossini
  name: Rossini
  aliases: [Strawberry Bellini]
  sourceId: traditional
  tags: [Sparkling, Berry, Brunch, Low alcohol]
  glass: Flute
  servings: 2
  prepMinutes: 16
  ingredients:
    - { name: prosecco, amount: 210, unit: ml, note: Well chilled }
    - { name: strawberries, amount: 130, unit: g, note: 'Ripe, hulled and sliced' }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: strawberries, amount: 2, unit: piece, note: 'Small, to garnish', isOptional: true }
  steps:
    - Toss the sliced strawberries with the sugar and lemon juice and refrigerate for 10 minutes, until they are sitting in their own syrup.
    - Purée them and rub the purée through a sieve into a pitcher to remove the seeds.
    - Stir in the prosecco a splash at a time, waiting whenever the pink foam climbs.
    - Pour into cold flutes and put a small strawberry on each rim.
  servingTip: Carry it in on a spring breakfast tray with brioche or ricotta pancakes.
  info: Italians make this sibling of the Bellini before the peaches ripen, and it is named for the opera composer. The purée can wait in the refrigerator for a day, but add the wine only when the glasses are out.
  illustrationSpec:
    colors: ['#FA9A9A', '#E8404E']
    texture: cloudy
    garnishes: [strawberry]
    effects: [bubbles]

- id: death-in-the-afternoon
  name: Death in the Afternoon
  sourceId: traditional
  tags: [Classic, Sparkling, Herbal]
  glass: Coupe
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: absinthe, amount: 22.5, unit: ml }
    - { name: sparkling wine, amount: 120, unit: ml, note: 'Champagne by tradition, very cold' }
    - { name: simple syrup, amount: 1, unit: tsp, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the absinthe into a chilled coupe, stirring in the syrup if your wine is bone dry.
    - Add the sparkling wine in a thin stream and watch the drink turn from clear green to milky opal.
    - Hang the lemon twist on the glass.
  servingTip: One is plenty, sipped slowly over a dozen oysters.
  info: Ernest Hemingway gave this recipe, and the title of his bullfighting book, to a 1935 collection of authors' drinks. This version halves his jigger of absinthe and is still strong and intensely anise-flavored.
  illustrationSpec:
    colors: ['#F1F5CE', '#D5E4A2']
    texture: cloudy
    garnishes: [lemon-twist]
    effects: [bubbles]

- id: airmail
  name: Airmail
  sourceId: traditional
  tags: [Classic, Sparkling, Citrus, Sour]
  glass: Flute
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gold rum, amount: 30, unit: ml }
    - { name: sparkling wine, amount: 75, unit: ml, note: 'Dry, chilled' }
    - { name: honey syrup, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste, note: For shaking }
    - { name: lime, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Shake the rum, honey syrup and lime juice with ice for 12 seconds. The honey will whip up a little froth.
    - Pour the sparkling wine into a cold flute and strain the rum mixture gently into it.
    - Let the foam settle and add the lime twist.
  servingTip: Serve it at a going-away party, with a postage stamp stuck to the outside of each glass.
  info: It turns up in a Bacardí booklet from Cuba around 1930, when mail by air was the newest thing. Honey and golden rum make it mellower than a French 75, and a mild honey such as clover leaves room for the wine.
  illustrationSpec:
    colors: ['#FAEBB0', '#EBC566']
    texture: cloudy
    garnishes: [lime-twist]
    effects: [bubbles]

- id: sgroppino
  name: Sgroppino
  sourceId: traditional
  tags: [Frozen, Sparkling, Citrus, After dinner, Dessert]
  glass: Flute
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: lemon sorbet, amount: 200, unit: g }
    - { name: prosecco, amount: 120, unit: ml, note: Well chilled }
    - { name: vodka, amount: 30, unit: ml, note: From the freezer }
    - { name: mint, amount: 2, unit: piece, note: 'Small sprigs, to garnish', isOptional: true }
  steps:
    - Scoop the sorbet into a cold bowl and leave it for 4 minutes, until a whisk sinks in.
    - Whisk in the vodka and half of the prosecco until no lumps remain. Work by hand, as a machine would melt it.
    - Fold in the rest of the prosecco for 10 seconds, until it is snowy and just pourable.
    - Pour into chilled flutes and top each with mint.
  servingTip: Bring it to the table right after a fish dinner, because it separates within minutes.
  info: The name comes from the Venetian word for untying a knot, and it is served between courses or in place of dessert. It should be one smooth froth rather than a scoop floating in wine.
  illustrationSpec:
    colors: ['#FFFEF0', '#F9F4C4']
    texture: frozen
    garnishes: [mint]

- id: poinsettia
  name: Poinsettia
  aliases: [Cranberry Mimosa]
  sourceId: traditional
  tags: [Holiday, Sparkling, Berry, Brunch]
  glass: Flute
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: sparkling wine, amount: 90, unit: ml, note: 'Dry, chilled' }
    - { name: cranberry juice, amount: 60, unit: ml, note: 'Sweetened, chilled' }
    - { name: triple sec, amount: 15, unit: ml, note: Such as Cointreau }
    - { name: cranberries, amount: 3, unit: piece, note: 'Frozen, to garnish', isOptional: true }
    - { name: rosemary, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Swirl the cranberry juice and triple sec together in a flute.
    - Top up gradually with the sparkling wine, leaving a little room at the rim.
    - Float the frozen cranberries, which help keep it cold, and stand the rosemary in the glass.
  servingTip: Pour it on Christmas morning while the cinnamon rolls are in the oven.
  info: As red as the holiday plant, this is a crisper, clearer alternative to the Mimosa. The orange liqueur gives it the flavor of good cranberry sauce. With unsweetened juice, use half as much and add a little syrup.
  illustrationSpec:
    colors: ['#F47C84', '#CC203E']
    texture: clear
    garnishes: [cranberry, rosemary]
    effects: [bubbles]

- id: tinto-de-verano
  name: Tinto de Verano
  sourceId: traditional
  tags: [Spritz, Low alcohol, Summer, Regional, Refreshing]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: red wine, amount: 120, unit: ml, note: 'Young and fruity, chilled' }
    - { name: lemon soda, amount: 120, unit: ml, note: Chilled }
    - { name: sweet vermouth, amount: 15, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Load a big tumbler with ice and pour the red wine over it, with the vermouth if you want a hint of spice.
    - Add the lemon soda slowly, because red wine throws up a tall purple foam.
    - Stir once and add the lemon slice.
  servingTip: Drink it through a long outdoor lunch of tortilla and grilled sardines.
  info: The name means summer red, and Spaniards order it far more often than sangria. An inexpensive Garnacha or Tempranillo is ideal, since oak and tannin turn harsh over ice.
  illustrationSpec:
    colors: ['#C8405E', '#821838']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: seelbach
  name: Seelbach
  sourceId: traditional
  tags: [Modern classic, Sparkling, Spiced, Bitter]
  glass: Flute
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: bourbon, amount: 30, unit: ml }
    - { name: sparkling wine, amount: 105, unit: ml, note: 'Brut, chilled' }
    - { name: triple sec, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 4, unit: dash }
    - { name: Peychaud's bitters, amount: 4, unit: dash }
    - { name: ice, unit: to_taste, note: For stirring }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Count the Angostura and Peychaud's bitters into a mixing glass. It will look like too much, and it is meant to.
    - Add the bourbon, triple sec and ice, stir for 15 seconds and strain into a flute.
    - Fill with the sparkling wine and trail a long orange twist over the side.
  servingTip: Give it to whiskey drinkers when a toast is called for, with a plate of cheese straws.
  info: Adam Seger presented it in the 1990s as a lost recipe of Louisville's Seelbach Hotel, then admitted in 2016 that he had made it up. His version takes seven dashes of each bitters, so add more if you enjoy clove and anise.
  illustrationSpec:
    colors: ['#F5AE6C', '#DB6234']
    texture: clear
    garnishes: [orange-twist]
    effects: [bubbles]

- id: bicicletta
  name: Bicicletta
  sourceId: traditional
  tags: [Spritz, Bitter, Aperitif, Regional]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: white wine, amount: 90, unit: ml, note: 'Dry, chilled' }
    - { name: Campari, amount: 45, unit: ml }
    - { name: soda water, amount: 30, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Stir the white wine and Campari with ice in a tumbler for 10 seconds. There are no bubbles to protect yet.
    - Add the soda water for a light prickle.
    - Give the lemon slice a small squeeze and leave it in the glass.
  servingTip: It is the best use for the end of last night's Pinot Grigio, with a bowl of taralli.
  info: Still wine makes this northern Italian aperitif drier and quieter than a spritz with prosecco. The name is said to come from the old men who wobble home on their bicycles after a couple.
  illustrationSpec:
    colors: ['#F67C66', '#DC3038']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles]
